import { prepared } from "@dish/api/db/prepared";
import { rowsOf } from "@dish/api/db/rows";
import { rateWindows } from "@dish/api/db/schema/requests";
import { eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { afterAll, expect, it } from "vitest";
import { onPostgres, openTestDatabase } from "../support/database";

const database = await openTestDatabase();
const { db } = database;
afterAll(() => database.close());

const endsAt = new Date("2027-01-06T12:00:00.123Z");
await db.insert(rateWindows).values([1, 2].map((used) => ({ key: `it's ${used}`, used, endsAt })));

const usedOf = prepared("used_of", (db) =>
  db
    .select({ share: sql`${rateWindows.used} / ${sql.placeholder("parts")}::int` })
    .from(rateWindows)
    .where(sql`${rateWindows.key} = any(${sql.placeholder("keys")}::text[])`),
);

it("gives the rows that Drizzle would", async () => {
  const next = alias(rateWindows, "next");
  const select = (db) =>
    db
      .select({
        whole: rateWindows,
        next: { key: next.key, endsAt: next.endsAt },
        half: sql`${rateWindows.used} / 2.0`.mapWith(Number).as("half"),
        nothing: sql`${sql.placeholder("nothing")}::text`,
      })
      .from(rateWindows)
      .leftJoin(next, eq(next.used, sql`${rateWindows.used} + 1`))
      .orderBy(rateWindows.used);
  const rows = await prepared("with_next", select)(db, { nothing: null });
  expect(rows).toEqual(await select(db).execute({ nothing: null }));
  expect(rows).toMatchObject([{ next: { endsAt }, half: 0.5 }, { next: null }]);
});

it("fails alone when it fails among others", async () => {
  const outcomes = await Promise.allSettled(
    [1, 0, "many", 2].map((parts) => usedOf(db, { keys: ["it's 2"], parts })),
  );
  expect(outcomes).toMatchObject([
    { value: [{ share: 2 }] },
    { reason: { cause: { code: "22012" } } },
    { reason: { cause: { code: "22P02" } } },
    { value: [{ share: 1 }] },
  ]);
});

it("sees a transaction's rows from inside it, and never from outside", async () => {
  const values = { keys: ["undone"], parts: 1 };
  let outside: unknown;
  const undone = db.transaction(async (inside) => {
    await inside.insert(rateWindows).values({ key: "undone", used: 7, endsAt });
    outside = usedOf(db, values);
    expect(await usedOf(inside, values)).toEqual([{ share: 7 }]);
    throw new Error("undo");
  });
  await expect(undone).rejects.toThrow("undo");
  expect(await outside).toEqual([]);
});

it.skipIf(onPostgres)("stays prepared in the embedded database", async () => {
  await usedOf(db, { keys: [], parts: 1 });
  const kept = await rowsOf(db, sql`select name from pg_prepared_statements`);
  expect(kept).toContainEqual({ name: "used_of" });
});
