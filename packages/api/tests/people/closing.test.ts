import { rowsOf } from "@dish/api/db/rows";
import { idempotentRequests } from "@dish/api/db/schema/requests";
import { SOCKET_UNAUTHENTICATED } from "@dish/domain/notifications/events";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { startTestServer } from "../support/server";
import { peopleOn, statusOf } from "./support";

const server = await startTestServer();
const { signUp, sendPhoto, befriend, sanction, hostMeet, coinsOf } = peopleOn(server);
const keyOf = (photoUrl) => new URL(photoUrl).pathname.split("/")[2];
const storedFiles = () => [...server.platform.photoStore.files.keys()];

/** Searches every column of every table, so a table added later is searched too. */
async function tablesHolding(text) {
  const tables = await rowsOf(
    server.db,
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const searches = tables.map(
    ({
      tablename,
    }) => sql`(select ${tablename}::text as name from ${sql.identifier(tablename)} as row
      where strpos(row::text, ${text}) > 0 limit 1)`,
  );
  return (await rowsOf(server.db, sql.join(searches, sql` union all `)))
    .map(({ name }) => name)
    .sort();
}

/** Someone who has used every part of the product. All that they type holds `mark`. */
async function livedInAccount(mark) {
  const zoe = await signUp({ displayName: `Zoe ${mark}`, coins: 500, premium: true, photo: true });
  const [friend, host, foe] = [await signUp({ coins: 20 }), await signUp(), await signUp()];
  await zoe.ok("PATCH", "/account", {
    bio: `Published ${mark}`,
    homeLat: 48.87,
    homeLng: 2.36,
    cuisineLikes: ["french"],
  });
  await server.approve(zoe.id, "bio");
  await zoe.ok("PATCH", "/account", { bio: `Waiting ${mark}` });
  await sendPhoto(zoe);
  await zoe.upload();
  const review = await server.publishReview(zoe, { text: "A fine dish" });
  await server.postReview(zoe, {
    text: mark,
    place: { name: `Chez ${mark}`, lat: 48.8, lng: 2.3 },
  });
  await zoe.ok("POST", "/claims", {
    placeId: (await server.addPlace()).id,
    mediaId: await zoe.upload(),
    note: mark,
  });
  await zoe.ok("PUT", `/account/saved-dishes/${review.dishId}`);
  await befriend(zoe, friend);
  await zoe.ok("POST", "/interests", { toId: friend.id });
  await friend.ok("POST", "/interests", { toId: zoe.id });
  await zoe.ok("POST", "/reports", { targetType: "user", targetId: foe.id, reason: mark });
  await foe.ok("POST", "/reports", { targetType: "user", targetId: zoe.id, reason: mark });
  await zoe.ok("POST", "/blocks", { blockedId: foe.id });

  const hosted = await hostMeet(zoe, { dishId: review.dishId, description: `Come ${mark}` });
  await friend.post(`/meets/${hosted.id}/join`, undefined, { "Idempotency-Key": "join" });
  await friend.ok("POST", "/coins/spend", { kind: "invite", refId: host.id, meetId: hosted.id });
  const joined = await hostMeet(host, {
    dishId: review.dishId,
    startsAt: "2027-01-20T12:00:00Z",
    description: "The host’s words",
  });
  await zoe.ok("POST", `/meets/${joined.id}/join`);
  return { zoe, friend, host, review, hosted, joined };
}

describe("closing an account", () => {
  test("kills its tokens and sockets at once, and the next sign-in starts afresh", async () => {
    const phone = await signUp({ coins: 70, premium: true });
    const tablet = await signUp({ subject: phone.subject });
    const live = await tablet.listen();
    expect((await phone.delete("/account")).status).toBe(204);
    expect(await live.closed).toBe(SOCKET_UNAUTHENTICATED);
    expect((await tablet.get("/account")).status).toBe(401);

    const again = await signUp({ subject: phone.subject });
    expect(again.id).not.toBe(phone.id);
    expect(await again.ok("GET", "/account")).toMatchObject({ coins: 0, premiumUntil: null });
    const ledger = sql`select sum(delta)::int as sum from coin_transactions where user_id = ${phone.id}`;
    expect(await rowsOf(server.db, ledger)).toEqual([{ sum: 0 }]);
  });

  test("leaves nothing of the person but anonymous reviews, past meets and a ledger", async () => {
    const filesBefore = storedFiles();
    const { zoe, friend, host, review, hosted, joined } = await livedInAccount("Quokka");
    expect(await tablesHolding("Quokka")).toEqual(
      expect.arrayContaining(["users", "idempotent_requests"]),
    );
    await zoe.ok("DELETE", "/account");

    // Other people's stored answers, which expire, and the reports that are still to be decided.
    expect(await tablesHolding("Quokka")).toEqual(["idempotent_requests", "reports"]);
    for (const { targetType, targetId } of await server.moderator.items("/moderation/reports")) {
      const resolution = { targetType, targetId, action: "dismiss" };
      await server.moderator.ok("POST", "/moderation/reports/resolution", resolution);
    }
    await server.db.update(idempotentRequests).set({ expiresAt: server.now() });
    await server.sweep();
    expect(await tablesHolding("Quokka")).toEqual([]);
    expect(await tablesHolding(zoe.subject)).toEqual([]);
    expect(await tablesHolding(zoe.id)).toEqual([
      "coin_transactions",
      "meet_members",
      "meets",
      "moderation_log",
      // The key that collapses a host's notices of one guest's comings and goings.
      "notifications",
      "review_versions",
      "reviews",
      "users",
    ]);
    const naming = sql`select from notifications where strpos(concat(user_id, about_user_id, event), ${zoe.id}) > 0`;
    expect(await rowsOf(server.db, naming)).toEqual([]);
    const [row] = await rowsOf(server.db, sql`select * from users where id = ${zoe.id}`);
    const isFilled = ([, value]) => value && String(value) !== "";
    const kept = Object.entries(row)
      .filter(isFilled)
      .map(([column]) => column);
    expect(kept).toEqual(["id", "created_at", "closed_at"]);
    const left = storedFiles().filter((name) => !filesBefore.includes(name));
    expect(new Set(left.map((name) => name.split("-")[0]))).toEqual(
      new Set([keyOf(review.photoUrl)]),
    );

    expect(await friend.ok("GET", `/reviews/${review.id}`)).toMatchObject({
      author: null,
      authorId: null,
      text: "A fine dish",
    });
    expect((await friend.get(`/users/${zoe.id}`)).status).toBe(404);
    expect((await friend.ok("GET", `/meets/${hosted.id}`)).state).toBe("cancelled");
    expect(await coinsOf(friend)).toBe(20);
    expect((await host.ok("GET", `/meets/${joined.id}`)).seatsLeft).toBe(3);
  });

  test("deletes the reviews too when asked, and their dishes' means follow", async () => {
    const [zoe, ben] = [await signUp(), await signUp()];
    const review = await server.publishReview(zoe, { rating: 1 });
    await server.publishReview(ben, { dishId: review.dishId, rating: 5 });
    await zoe.ok("DELETE", "/account?deleteReviews=true");
    expect(await ben.ok("GET", `/dishes/${review.dishId}`)).toMatchObject({
      avgRating: 5,
      reviewCount: 1,
    });
    expect(await statusOf(review.photoUrl)).toBe(404);
    expect(storedFiles().join()).not.toContain(keyOf(review.photoUrl));
  });

  test("takes its id off every photo and dish that stays, however many", async () => {
    const zoe = await signUp();
    await server.publishReview(zoe);
    await server.db.execute(sql`
      insert into media (owner_id, key, blur_key, access, thumbhash, fingerprint, picture_id)
      select ${zoe.id}, 'many' || n, 'blurred' || n, 'public', '', '', gen_random_uuid()
      from generate_series(1, 600) n
    `);
    await zoe.ok("DELETE", "/account");
    expect(await tablesHolding(zoe.id)).toContain("disownings");
    await server.sweep();
    const holding = await tablesHolding(zoe.id);
    for (const table of ["media", "dishes", "disownings"]) expect(holding).not.toContain(table);
  });

  test("is no way out of a suspension or of a block received", async () => {
    const [zoe, ben] = [await signUp(), await signUp()];
    await ben.ok("POST", "/blocks", { blockedId: zoe.id });
    await sanction(zoe, "suspend", "Harassment");
    await zoe.ok("DELETE", "/account");
    expect(await tablesHolding(zoe.subject)).toEqual([]);
    await (await signUp({ subject: zoe.subject })).ok("DELETE", "/account");

    const again = await signUp({ subject: zoe.subject });
    expect((await again.ok("GET", "/account")).suspensionReason).toBe("Harassment");
    await server.moderator.ok("POST", `/moderation/suspensions/${again.id}/lift`, {
      reason: "Served",
    });
    expect((await again.get(`/users/${ben.id}`)).status).toBe(404);
  });

  test("leaves no tie that was made at the same moment", async () => {
    const [zoe, ben] = [await signUp(), await signUp()];
    const answers = await Promise.all([
      zoe.delete("/account"),
      ben.post("/interests", { toId: zoe.id }),
      zoe.patch("/account", { bio: "Too late" }),
      ben.post("/blocks", { blockedId: zoe.id }),
    ]);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await tablesHolding("Too late")).toEqual([]);
    expect(await tablesHolding(zoe.id)).not.toContain("interests");
    expect(await tablesHolding(zoe.id)).not.toContain("blocks");
  });
});

test("the data export holds what the person gave, and not who is interested in them", async () => {
  const { zoe, friend, review, hosted } = await livedInAccount("Wombat");
  const admirer = await signUp();
  await admirer.ok("POST", "/interests", { toId: zoe.id });
  const data = await zoe.ok("GET", "/account/export");
  expect(data).toMatchObject({
    account: { birthDate: "1990-05-17", bio: "Waiting Wombat", homeLat: 48.87 },
    publishedBio: "Published Wombat",
    reviews: [{ text: "Wombat" }, { id: review.id }],
    meets: [
      { id: hosted.id, description: "Come Wombat" },
      { role: "guest", description: null },
    ],
    friends: [{ id: friend.id }],
    interestedIn: [{ id: friend.id }],
    wantToTry: [{ dishId: review.dishId }],
    reports: [{ reason: "Wombat" }],
  });
  expect(data.coinTransactions.at(-1).balanceAfter).toBe(data.account.coins);
  expect(JSON.stringify(data)).not.toContain(admirer.id);
});
