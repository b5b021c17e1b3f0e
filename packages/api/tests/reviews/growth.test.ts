import { listDishPhotos } from "@dish/api/services/dishes/photos";
import { listVisits } from "@dish/api/services/reviews/diary";
import { listDishReviews } from "@dish/api/services/reviews/of-dish";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { onPostgres } from "../support/database";
import { pagesReadIn } from "../support/pages";
import { startTestServer } from "../support/server";

const server = await startTestServer();

/** Copies of one review, each by a person of its own. Only `every`th is of the dish itself. */
async function multiply(reviewId: string, count: number, every: number) {
  await server.db.transaction(async (db) => {
    await db.execute(sql`set local session_replication_role = replica`);
    await db.execute(sql`
      with people as (
        insert into users (display_name, created_at)
        select 'Diner ' || n, now() from generate_series(1, ${count}::int) n returning id
      ), photos as (
        insert into media (id, key, blur_key, access, thumbhash, fingerprint, picture_id)
        select id, id, 'blur' || id, 'public', '', '', id from people
      )
      insert into reviews (author_id, dish_id, place_id, dish_name, name_key, cuisine, rating, media_id, status, eaten_on, created_at)
      select people.id, case when row_number() over () % ${every}::int = 0 then dish_id else gen_random_uuid() end,
        place_id, dish_name, name_key, cuisine, rating, people.id, status, eaten_on, created_at
      from people, reviews where reviews.id = ${reviewId}`);
  });
  await server.db.execute(sql`analyze`);
}

function pagesRead(viewerId: string, read) {
  const viewer = { id: viewerId, moderator: false, premium: false };
  return pagesReadIn({ ...server.context(), viewer }, async (context) => {
    expect((await read(context)).items).toHaveLength(20);
  });
}

test.runIf(onPostgres)(
  "a dish's gallery and reviews read no more pages as it grows famous",
  async () => {
    const ana = await server.signUp();
    const { id, dishId } = await server.publishReview(ana);
    const measure = async () => [
      await pagesRead(ana.id, (context) => listDishPhotos(context, dishId, undefined)),
      await pagesRead(ana.id, (context) => listDishReviews(context, dishId, undefined)),
    ];
    await multiply(id, 20_000, 10);
    const atATenth = await measure();
    await multiply(id, 18_000, 1);
    const famous = await measure();
    for (const [at, pages] of famous.entries()) {
      expect(pages).toBeLessThan(Math.min(2000, 2 * atATenth[at]));
    }
  },
  120_000,
);

test.runIf(onPostgres)("a page of the diary reads no more pages at 5,000 visits", async () => {
  const ana = await server.signUp();
  const { id } = await server.postReview(ana);
  async function pagesAfterAdding(count: number) {
    await server.db.execute(sql`
      with copies as (
        insert into reviews (author_id, place_id, dish_name, name_key, cuisine, rating, status, eaten_on, created_at)
        select author_id, place_id, dish_name, gen_random_uuid(), cuisine, rating, status, eaten_on - n % 900, created_at
        from reviews, generate_series(1, ${count}::int) n where id = ${id} returning *
      )
      insert into review_versions (review_id, visit_id, author_id, rating, status, eaten_on, created_at)
      select id, gen_random_uuid(), author_id, rating, 'approved', eaten_on, created_at from copies`);
    await server.db.execute(sql`analyze`);
    return pagesRead(ana.id, (context) => listVisits(context, {}));
  }
  const atATenth = await pagesAfterAdding(500);
  const full = await pagesAfterAdding(4500);
  expect(full).toBeLessThan(2 * atATenth);
});
