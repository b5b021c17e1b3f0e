import { onlyRow, rowsOf } from "@dish/api/db/rows";
import type { Context } from "@dish/api/services/core/context";
import { achievementRules, type Counter, rungsOf } from "@dish/domain/achievements/catalogue";
import { sql } from "drizzle-orm";
import { counterSources } from "./counters";

export type Tally = Partial<Record<Counter, number>>;

/** Each count stops at its ladder's top rung. */
export async function tally(
  { db }: Context,
  userId: string,
  counters: readonly Counter[],
  part: "counted" | "awaited",
): Promise<Tally> {
  if (counters.length === 0) return {};
  const counts = counters.map((counter) => {
    const top = Math.max(...rungsOf(counter).map((code) => achievementRules[code].target));
    return sql`(
      select count(*) from (${counterSources[counter][part](userId)} limit ${top}) keys
    ) as ${sql.identifier(counter)}`;
  });
  return onlyRow(await rowsOf(db, sql`select ${sql.join(counts, sql`, `)}`));
}
