import { keyedHashOf } from "@dish/api/services/core/secrets";
import { z } from "zod";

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
  schema: z.number(),
  secretCheck: z.string(),
  rows: z.record(z.string(), z.int()),
  sequences: z.record(z.string(), z.int()),
  photos: z.int(),
});

export type Manifest = z.output<typeof manifestSchema>;

export function secretCheckOf(secret: string): string {
  return keyedHashOf(secret, "backup", "");
}

export function describeContents({ rows, photos }: Manifest): string {
  const total = Object.values(rows).reduce((sum, count) => sum + count, 0);
  return `${total.toLocaleString("en")} rows and ${photos.toLocaleString("en")} photo files`;
}
