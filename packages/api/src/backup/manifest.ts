import { readMigrationFiles } from "drizzle-orm/migrator";
import { z } from "zod";
import { MIGRATIONS } from "../db/database";
import { keyedHashOf } from "../services/secrets";

/** What a backup holds. `secret` is there only if the server made it. */
export const ENTRIES = {
  manifest: "manifest.json",
  secret: "secret",
  tables: "tables",
  photos: "photos",
} as const;

export const manifestSchema = z.object({
  /** The release that made it. */
  version: z.string(),
  createdAt: z.iso.datetime(),
  /** When the latest migration was written. Rows fit only the schema that they came from. */
  schema: z.number(),
  secretCheck: z.string(),
  rows: z.record(z.string(), z.int()),
  sequences: z.record(z.string(), z.int()),
  photos: z.int(),
});

export type Manifest = z.output<typeof manifestSchema>;

export function currentSchema(): number {
  return Math.max(...readMigrationFiles(MIGRATIONS).map(({ folderMillis }) => folderMillis));
}

export function secretCheckOf(secret: string): string {
  return keyedHashOf(secret, "backup", "");
}

export function describeContents({ rows, photos }: Manifest): string {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${total.toLocaleString("en")} rows and ${photos.toLocaleString("en")} photo files`;
}
