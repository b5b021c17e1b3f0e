import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { takeLock } from "@dish/api/services/core/transaction";
import { FACTS, NO_DETAILS, type PlaceRow, placeRowColumns } from "@dish/api/services/places/facts";
import { placeTokens } from "@dish/api/services/search/place-index";
import type { PlaceFacts } from "@dish/domain/places/details";
import { MADE_UP } from "@dish/domain/places/place";
import { and, isNotNull, isNull, ne, or, type SQL, sql } from "drizzle-orm";
import type { Entry } from "./entry";
import { type Changes, changesFor } from "./match";

const BATCH_SIZE = 5000;

/** An import and a person's correction each rewrite a place from what they read, so they take turns. */
export function lockPlaces(context: Context): Promise<void> {
  return takeLock(context, "import-places");
}

/** A real restaurant must never take over a made-up place's reviews, nor an unapproved place's name. */
function placesLike({ db }: Context, entries: Entry[]): Promise<PlaceRow[]> {
  const ids = sql.param(entries.flatMap((entry) => entry.providerId ?? []));
  const keys = sql.param([...new Set(entries.map((entry) => entry.nameKey))]);
  return db
    .select(placeRowColumns)
    .from(places)
    .where(
      and(
        or(
          sql`${places.providerId} = any(${ids}::text[])`,
          sql`${places.nameKey} = any(${keys}::text[])`,
          sql`${places.overruled} ->> 'nameKey' = any(${keys}::text[])`,
        ),
        isNull(places.proposedBy),
        or(isNull(places.mergedInto), isNotNull(places.providerId)),
        ne(places.source, MADE_UP),
      ),
    );
}

const WRITTEN = ["source", "providerId", "overruled", "tokens", ...FACTS] as const;
const snakeCase = (key: string) => key.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const COLUMNS = sql.raw(WRITTEN.map((key) => snakeCase(places[key].name)).join(", "));
const VALUES = sql.raw(WRITTEN.map((key) => `batch."${key}"`).join(", "));
const TYPES = sql.raw(WRITTEN.map((key) => `"${key}" ${places[key].getSQLType()}`).join(", "));

function asTable(facts: PlaceFacts[]): SQL {
  const rows = facts.map((place) => ({ ...place, tokens: placeTokens(place) }));
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as batch(id uuid, ${TYPES})`;
}

/** An id that passes to another place is first taken from the one that had it. */
async function freeIds(
  { db }: Context,
  known: PlaceRow[],
  { added, updated }: Changes,
): Promise<void> {
  const holders = new Map(known.map(({ providerId, id }) => [providerId, id]));
  const losers = [...added, ...updated].flatMap((row) => {
    const holder = row.providerId && holders.get(row.providerId);
    return holder && !("id" in row && row.id === holder) ? [holder] : [];
  });
  if (losers.length === 0) return;
  await db
    .update(places)
    .set({ providerId: null })
    .where(sql`${places.id} = any(${sql.param(losers)}::uuid[])`);
}

/** Hears how many of the changes are written. */
export type ImportProgress = (done: number, total: number) => void;

/** Call it in a transaction. `before` has the places that it may have changed, as they were. */
export async function writePlaces(
  context: Context,
  entries: Entry[],
  onProgress: ImportProgress,
): Promise<{ changes: Changes; before: PlaceRow[] }> {
  await lockPlaces(context);
  const before = await placesLike(context, entries);
  const changes = changesFor(entries, before);
  const { added, updated } = changes;
  let done = 0;

  async function write(rows: PlaceFacts[], statement: (batch: SQL) => SQL) {
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
      const batch = rows.slice(start, start + BATCH_SIZE);
      await context.db.execute(statement(asTable(batch)));
      done += batch.length;
      onProgress(done, added.length + updated.length);
    }
  }

  await freeIds(context, before, changes);
  await write(
    updated,
    (batch) =>
      sql`update ${places} set (${COLUMNS}) = (${VALUES}) from ${batch} where ${places.id} = batch.id`,
  );
  await write(
    added.map((entry) => ({ ...NO_DETAILS, overruled: {}, ...entry })),
    (batch) => sql`insert into ${places} (${COLUMNS}) select ${VALUES} from ${batch}`,
  );
  if (done > 0) {
    // Until these run, searches read the new tokens from an unsorted list, on stale statistics.
    await context.db.execute(sql`select gin_clean_pending_list('places_words')`);
    await context.db.execute(sql`analyze ${places}`);
  }
  return { changes, before };
}
