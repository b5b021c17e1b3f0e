// npm run translations [-- NAME…] brings the French catalogs up to date with the code. NAME picks
// every folder of that name that has a catalog. With --check it writes nothing. It fails if a message
// has no translation, or two different ones, since the catalogs are merged when they are compiled.
import { parseArgs } from "node:util";
import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";

const CONFIGS = ["lingui.config.mjs", "apps/next/lingui.config.mjs"];
const { values, positionals: names } = parseArgs({
  options: { check: { type: "boolean" } },
  allowPositionals: true,
});

const catalogs = await Promise.all(
  CONFIGS.map((configPath) => getCatalogs(getConfig({ configPath }))),
);
const shelves = await Promise.all(
  catalogs.flat().map(async (catalog) => ({
    catalog,
    file: catalog.getFilename("fr"),
    french: (await catalog.read("fr")) ?? {},
  })),
);

function translationsOf(id) {
  return shelves
    .map(({ file, french }) => ({ file, translation: french[id]?.translation }))
    .filter(({ translation }) => translation);
}

function faultOf(id, { message }, own) {
  if (!own) return `no French for "${message}"`;
  const rival = translationsOf(id).find(({ translation }) => translation !== own);
  return rival && `"${message}" is "${own}" here, but "${rival.translation}" in ${rival.file}`;
}

async function update({ catalog, file, french }) {
  const messages = await catalog.collect();
  if (!messages) throw new Error(`The code around ${file} could not be read.`);
  const entries = Object.entries(messages).map(([id, entry]) => {
    const borrowed = values.check ? "" : translationsOf(id)[0]?.translation;
    return [id, { ...entry, translation: french[id]?.translation || borrowed || "" }];
  });
  entries.sort(([, a], [, b]) => a.message.localeCompare(b.message, "en"));
  const isNeeded = entries.length + Object.keys(french).length > 0;
  if (isNeeded && !values.check) await catalog.write("fr", Object.fromEntries(entries));

  for (const [id, entry] of entries) {
    const fault = faultOf(id, entry, entry.translation);
    if (!fault) continue;
    console.error(`${file}: ${fault}`);
    process.exitCode = 1;
  }
}

const isNamed = (name, { file }) => file.includes(`/${name}/locales/`);
const unknown = names.find((name) => !shelves.some((shelf) => isNamed(name, shelf)));
if (unknown) throw new Error(`No feature or folder is named ${unknown}.`);

for (const shelf of shelves) {
  if (names.length === 0 || names.some((name) => isNamed(name, shelf))) await update(shelf);
}
