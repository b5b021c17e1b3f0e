import { openPostgresDatabase } from "@dish/api/db/postgres";
import { rowsOf } from "@dish/api/db/rows";
import { rateWindows } from "@dish/api/db/schema/requests";
import { count, sql } from "drizzle-orm";
import { afterAll, describe, expect, it, vi } from "vitest";
import { createPostgresDatabase, onPostgres, openTestDatabase } from "../support/database";

const database = await openTestDatabase();
const { db } = database;
afterAll(() => database.close());

async function listen(channel: string) {
  const listener = { onMessage: vi.fn(), onResume: vi.fn() };
  await database.listen(channel, listener);
  return listener;
}

const notify = (channel: string, text: string) => sql`select pg_notify(${channel}, ${text})`;

it("reads a raw count as a number, and a day in UTC", async () => {
  const query = sql`select count(*), '2027-01-01 23:30Z'::timestamptz::date::text as day`;
  expect(await rowsOf(db, query)).toEqual([{ count: 1, day: "2027-01-01" }]);
});

it("drops the rows and messages of a transaction that fails", async () => {
  const { onMessage } = await listen("rollback");
  const failed = db.transaction(async (tx) => {
    await tx.insert(rateWindows).values({ key: "a", used: 1, endsAt: new Date() });
    await tx.execute(notify("rollback", "dropped"));
    throw new Error("refused");
  });
  await expect(failed).rejects.toThrow("refused");
  await db.transaction((tx) => tx.execute(notify("rollback", "kept")));

  await vi.waitFor(() => expect(onMessage.mock.calls).toEqual([["kept"]]));
  expect(await db.select({ rows: count() }).from(rateWindows)).toEqual([{ rows: 0 }]);
});

describe.runIf(onPostgres)("PostgreSQL", () => {
  it("migrates once when several servers start together", async () => {
    const url = await createPostgresDatabase({ migrated: false });
    const servers = await Promise.all([1, 2, 3, 4].map(() => openPostgresDatabase(url)));
    const applied = sql`select hash from drizzle.__drizzle_migrations order by id`;
    for (const server of servers) {
      expect(await rowsOf(server.db, applied)).toEqual(await rowsOf(db, applied));
      await server.close();
    }
  });

  it("listens again after its connection is cut", async () => {
    const { onMessage, onResume } = await listen("cut");
    await db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query = 'listen "cut"'
    `);
    await vi.waitFor(() => expect(onResume).toHaveBeenCalledOnce(), 10_000);
    await db.execute(notify("cut", "back"));
    await vi.waitFor(() => expect(onMessage).toHaveBeenCalledWith("back"));
  });

  it("outlives more connections cut mid-transaction than the pool holds", async () => {
    for (let turn = 0; turn < 12; turn++) {
      const cut = db.transaction((tx) =>
        tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      );
      await expect(cut).rejects.toThrow();
    }
    expect(await rowsOf(db, sql`select 1 as alive`)).toEqual([{ alive: 1 }]);
  });
});
