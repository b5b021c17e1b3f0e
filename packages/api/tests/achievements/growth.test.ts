import { listChallenges } from "@dish/api/services/achievements/challenges/list";
import { getPassport } from "@dish/api/services/achievements/passport";
import { listAchievements } from "@dish/api/services/achievements/progress";
import { decideQueueEntry } from "@dish/api/services/moderation/decide";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { onPostgres } from "../support/database";
import { pagesReadIn } from "../support/pages";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();

/** Each at a place of its own. Few cuisines and neighbourhoods and no discovery, so no count ends early. */
async function addReviews(authorId: string, count: number) {
  await server.db.execute(sql`
    with made as (select gen_random_uuid() as id, n from generate_series(1, ${count}::int) n),
    places as (
      insert into places (id, source, name, name_key, lat, lng) select id, 'osm', id, id, 45, 4 from made
    ), dishes as (
      insert into dishes (id, place_id, name, name_key, cuisine, created_at)
      select id, id, id, id, 'french', now() from made
    ), photos as (
      insert into media (id, owner_id, key, blur_key, access, thumbhash, fingerprint, picture_id)
      select id, ${authorId}, id, 'blur' || id, 'public', '', '', id from made
    )
    insert into reviews (author_id, dish_id, place_id, dish_name, name_key, cuisine, neighbourhood, rating, media_id, status, eaten_on, created_at)
    select ${authorId}, id, id, id, id, (array['french', 'thai'])[1 + n % 2], n % 3, 4, id, 'approved', '2026-01-01', '2026-01-01'
    from made`);
}

function pagesRead(viewerId: string, work) {
  const viewer = { id: viewerId, moderator: true, premium: false };
  return pagesReadIn({ ...server.context(), viewer }, work);
}

test.runIf(onPostgres)(
  "an approval and the Achievements screen read at most twice the pages at 5,000 reviews as at 500",
  async () => {
    const [regular, prolific] = [await server.signUp(), await server.signUp()];
    await addReviews(regular.id, 500);
    await addReviews(prolific.id, 5000);
    await server.db.execute(sql`vacuum analyze`);
    async function measure(person) {
      const screen = async (context) => {
        await listAchievements(context, person.id);
        await getPassport(context);
        await listChallenges(context, PARIS);
      };
      // The first look pays what is owed and deals the month.
      await pagesRead(person.id, screen);
      const entry = await server.entryFor((await server.postReview(person)).id);
      return [
        await pagesRead(person.id, screen),
        await pagesRead(server.moderator.id, (context) =>
          decideQueueEntry(context, entry.id, { status: "approved" }),
        ),
      ];
    }
    const [few, many] = [await measure(regular), await measure(prolific)];
    for (const [at, pages] of many.entries()) expect(pages).toBeLessThan(2 * few[at]);
  },
  120_000,
);
