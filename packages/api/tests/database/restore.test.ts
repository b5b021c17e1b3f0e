import { withScratchFolder } from "@dish/api/backup/archive";
import { loadFrom } from "@dish/api/backup/load";
import { saveInto } from "@dish/api/backup/save";
import { currentSchema, ownMigrations } from "@dish/api/backup/schema";
import { rowsOf } from "@dish/api/db/rows";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { openTestDatabase } from "../support/database";
import { startTestServer } from "../support/server";

const server = await startTestServer();

test("a backup opens in a later version, through that version's migrations", async () => {
  const later = {
    folderMillis: currentSchema() + 1,
    sql: ["alter table users rename column display_name to nickname"],
  };
  const database = await openTestDatabase();
  onTestFinished(() => database.close());

  await withScratchFolder(async (folder) => {
    const { manifest } = await saveInto(folder, server.platform);
    const migrations = [...ownMigrations(), later];
    await loadFrom(folder, manifest, { ...server.platform, database }, { migrations });
  });

  expect(await rowsOf(database.db, sql`select nickname from users`)).toEqual([
    { nickname: "Test checker" },
  ]);
});
