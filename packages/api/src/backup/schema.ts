import { type Db, MIGRATIONS } from "@dish/api/db/database";
import { dropEveryTable } from "@dish/api/db/tables";
import { sql } from "drizzle-orm";
import { type MigrationMeta, readMigrationFiles } from "drizzle-orm/migrator";

/** A schema is named by the instant at which its last migration was written. */
export type Migration = Pick<MigrationMeta, "sql" | "folderMillis">;

export function ownMigrations(): Migration[] {
  return readMigrationFiles(MIGRATIONS);
}

export function currentSchema(): number {
  return Math.max(...ownMigrations().map(({ folderMillis }) => folderMillis));
}

export function isKnownSchema(schema: number): boolean {
  return ownMigrations().some(({ folderMillis }) => folderMillis === schema);
}

async function apply(db: Db, migrations: Migration[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) {
    await db.execute(sql.raw(statement));
  }
}

/** Rows fit only the schema that they came from, so `load` gets that one, and the rest follows. */
export async function inEarlierSchema(
  db: Db,
  { schema, migrations }: { schema: number; migrations: Migration[] },
  load: () => Promise<void>,
): Promise<void> {
  const upToThen = migrations.filter(({ folderMillis }) => folderMillis <= schema);
  await dropEveryTable(db);
  await apply(db, upToThen);
  await load();
  await apply(db, migrations.slice(upToThen.length));
}
