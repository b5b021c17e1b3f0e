import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { takeLock } from "@dish/api/services/core/transaction";
import { MADE_UP } from "@dish/domain/places/place";
import { and, isNull, ne, or, type SQL, sql } from "drizzle-orm";
import type { Entry } from "./entry";
import { type Changes, changesFor, type KnownPlace } from "./match";

const BATCH_SIZE = 5000;

/** A real restaurant must never take over a made-up place's reviews, nor an unapproved place's name. */
function placesLike({ db }: Context, entries: Entry[]): Promise<KnownPlace[]> {
  const { id, source, providerId, name, nameKey, lat, lng, address } = places;
  const ids = entries.flatMap((entry) => entry.providerId ?? []);
  const keys = [...new Set(entries.map((entry) => entry.nameKey))];
  return db
    .select({ id, source, providerId, name, nameKey, lat, lng, address })
    .from(places)
    .where(
      and(
        or(
          sql`${providerId} = any(${sql.param(ids)}::text[])`,
          sql`${nameKey} = any(${sql.param(keys)}::text[])`,
        ),
        isNull(places.proposedBy),
        ne(source, MADE_UP),
      ),
    );
}

function movedOrRenamed(known: KnownPlace[], updated: KnownPlace[]): string[] {
  const onMap = ({ id, name, lat, lng }: KnownPlace) => [id, name, lat, lng].join();
  const before = new Set(known.map(onMap));
  return updated.filter((place) => !before.has(onMap(place))).map(({ id }) => id);
}

function asTable(rows: (Entry | KnownPlace)[]): SQL {
  return sql`json_to_recordset(${JSON.stringify(rows)}::text::json) as batch(
    id uuid, source text, "providerId" text, name text, "nameKey" text, lat float8, lng float8, address text
  )`;
}

const COLUMNS = sql`source, provider_id, name, name_key, lat, lng, address`;
const VALUES = sql`batch.source, "providerId", batch.name, "nameKey", batch.lat, batch.lng, batch.address`;

/** Hears how many of the changes are written. */
export type ImportProgress = (done: number, total: number) => void;

/** Call it in a transaction. `staleIds` are the places that were moved or renamed. */
export async function writePlaces(
  context: Context,
  entries: Entry[],
  onProgress: ImportProgress,
): Promise<{ changes: Changes; staleIds: string[] }> {
  await takeLock(context, "import-places");
  const known = await placesLike(context, entries);
  const changes = changesFor(entries, known);
  const { added, updated } = changes;
  let done = 0;

  async function write(rows: (Entry | KnownPlace)[], statement: (batch: SQL) => SQL) {
    for (let start = 0; start < rows.length; start += BATCH_SIZE) {
      const batch = rows.slice(start, start + BATCH_SIZE);
      await context.db.execute(statement(asTable(batch)));
      done += batch.length;
      onProgress(done, added.length + updated.length);
    }
  }

  await write(
    added,
    (batch) => sql`insert into ${places} (${COLUMNS}) select ${VALUES} from ${batch}`,
  );
  await write(
    updated,
    (batch) =>
      sql`update ${places} set (${COLUMNS}) = (${VALUES}) from ${batch} where ${places.id} = batch.id`,
  );
  if (done > 0) {
    // Until these run, searches read the new words from an unsorted list, on stale statistics.
    await context.db.execute(sql`select gin_clean_pending_list('places_words')`);
    await context.db.execute(sql`analyze ${places}`);
  }
  return { changes, staleIds: movedOrRenamed(known, updated) };
}
