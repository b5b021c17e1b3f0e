import path from "node:path";
import { CommandError } from "@dish/api/platform/command-error";
import { nameableParts } from "@dish/api/services/places/import/columns";
import type { Skip } from "@dish/api/services/places/import/entry";
import { textOf } from "@dish/api/services/places/import/file-text";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { Command } from "commander";
import { runJob } from "./run-job";

type Nameable = (typeof nameableParts)[number];

type Options = { demo?: boolean; encoding: string; source?: string } & {
  [Part in Nameable as `${Part}Column`]?: string;
};

const COLUMN_HELP: Record<Nameable, string> = {
  name: "the name",
  lat: "the latitude",
  lng: "the longitude",
  position: 'both, as "48.86,2.35"',
  address: "the address",
  id: "the source's own id",
  hours: "the opening hours, in OpenStreetMap's syntax",
  phone: "the phone number",
  website: "the website",
  cuisine: "the cuisine",
};

const MOST_COLUMNS_NAMED = 25;

const count = (number: number) => number.toLocaleString("en");

function describeSkips(skips: Skip[]): string[] {
  return [...new Set(skips.map(({ reason }) => reason))].map((reason) => {
    const alike = skips.filter((skip) => skip.reason === reason);
    return `  ${count(alike.length)}: ${reason} (first: ${alike[0]?.where})`;
  });
}

function describeUnused(headers: string[]): string[] {
  if (headers.length === 0) return [];
  const named = headers
    .slice(0, MOST_COLUMNS_NAMED)
    .map((header) => JSON.stringify(header.slice(0, 40)));
  const rest = headers.length - named.length;
  return [
    `Columns not used: ${named.join(", ")}${rest > 0 ? `, and ${count(rest)} rarer ones` : ""}.`,
  ];
}

async function importPlaces(file: string, options: Options): Promise<void> {
  const columns = Object.fromEntries(nameableParts.map((part) => [part, options[`${part}Column`]]));
  const source = options.source ?? path.basename(file);
  const { entries, skips, unusedColumns } = readPlaceFile(
    await textOf(file, options.encoding),
    source,
    columns,
  );
  if (entries.length === 0) {
    throw new CommandError(["The file holds no usable place.", ...describeSkips(skips)].join("\n"));
  }
  console.error(`Read ${count(entries.length)} places.`);

  const changes = await runJob("savePlaces", entries, options);
  const skipped = [...skips, ...changes.skips];
  const summary = `Added ${count(changes.added.length)}, updated ${count(changes.updated.length)}, unchanged ${count(changes.unchanged)}, skipped ${count(skipped.length)}.`;
  console.log([summary, ...describeSkips(skipped), ...describeUnused(unusedColumns)].join("\n"));
}

export function importPlacesCommand(): Command {
  const command = new Command("import-places")
    .description("add or update places from Overpass JSON, GeoJSON or CSV")
    .argument("<file>")
    .option("--demo", "into the demo's data")
    .option("--encoding <name>", "the file's encoding", "utf-8")
    .option(
      "--source <name>",
      "where data that is not OpenStreetMap's comes from (default: the file's name)",
    );
  for (const part of nameableParts) {
    command.option(`--${part}-column <header>`, `the column that holds ${COLUMN_HELP[part]}`);
  }
  return command.action(importPlaces);
}
