import { describe, expect, test } from "vitest";
import { picture } from "../support/pictures";
import { PARIS, startTestServer } from "../support/server";

const server = await startTestServer();
const { moderator } = server;
const entryOf = async (targetId) =>
  (await moderator.items("/moderation/queue")).find((entry) => entry.targetId === targetId);

describe("the queue", () => {
  test("shows the photo, the text and a new dish and place on one card, to moderators alone", async () => {
    const author = await server.signUp();
    const review = await server.postReview(author, {
      text: "Silky",
      dishName: "Flan",
      place: { name: "Chez Test", ...PARIS },
    });
    const entry = await entryOf(review.id);
    expect(entry).toMatchObject({
      kind: "review",
      text: "Silky",
      flags: [],
      dish: { name: "Flan", isNew: true },
      place: { name: "Chez Test", isNew: true },
    });
    expect((await fetch(entry.photoUrl)).status).toBe(200);
    expect((await author.get("/moderation/queue")).status).toBe(403);
    expect(
      (await author.post(`/moderation/queue/${entry.id}/decision`, { status: "approved" })).status,
    ).toBe(403);
  });

  test("takes one decision when two moderators race, and logs who, about whom and why", async () => {
    const other = await server.signUpModerator();
    const author = await server.signUp();
    const review = await server.postReview(author, { dishName: "Aligot" });
    const path = `/moderation/queue/${(await entryOf(review.id)).id}/decision`;
    expect((await moderator.post(path, { status: "rejected" })).body.fields).toHaveProperty(
      "reason",
    );
    const answers = await Promise.all(
      [moderator, other].map((who) => who.post(path, { status: "rejected", reason: "Blurry" })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const winner = answers[0].status === 200 ? moderator : other;
    const logged = { moderator: { id: winner.id }, subject: "Aligot", reason: "Blurry" };
    expect(await moderator.items("/moderation/log")).toMatchObject([
      { ...logged, action: "rejected", targetId: review.id, person: { id: author.id } },
    ]);

    await author.ok("DELETE", "/account");
    expect(await moderator.items("/moderation/log")).toMatchObject([{ ...logged, person: null }]);
  });

  test.each(["chili con carne", "spotted dick"])(
    "lets %s be posted like any other dish",
    async (dishName) => {
      expect(await server.publishReview(await server.signUp(), { dishName })).toMatchObject({
        dishName,
        status: "approved",
      });
    },
  );

  test("flags words and a picture that the same author sent before, and decides nothing", async () => {
    const [author, other] = [await server.signUp(), await server.signUp()];
    await server.publishReview(author, {
      mediaId: await author.upload(await picture("plate", 400)),
    });
    const copy = await picture("plate", 150);
    const again = await server.postReview(author, {
      mediaId: await author.upload(copy),
      text: "Shit, call 06 12 34 56 78",
    });
    const elsewhere = await server.postReview(other, { mediaId: await other.upload(copy) });
    expect((await entryOf(again.id)).flags).toEqual([
      "strong_language",
      "contact_details",
      "reused_photo",
    ]);
    expect((await entryOf(elsewhere.id)).flags).toEqual([]);
  });
});

describe("reports", () => {
  const report = (who, targetId, reason) =>
    who.post("/reports", { targetType: "review", targetId, reason });
  const resolve = (who, targetId, resolution) =>
    who.post("/moderation/reports/resolution", { targetType: "review", targetId, ...resolution });

  test("are grouped by target, and a removal tells the author why and the reporters that it was done", async () => {
    const [author, first, second] = [
      await server.signUp(),
      await server.signUp(),
      await server.signUp(),
    ];
    const review = await server.publishReview(author);
    for (const who of [first, first, second])
      expect((await report(who, review.id, "An advert")).status).toBe(201);
    expect(await moderator.items("/moderation/reports")).toMatchObject([
      { targetId: review.id, reportCount: 2 },
    ]);

    expect((await resolve(moderator, review.id, { action: "suspend", reason: "No" })).status).toBe(
      400,
    );
    expect(
      (await resolve(moderator, review.id, { action: "remove", reason: "Advertising" })).status,
    ).toBe(204);
    expect(await moderator.items("/moderation/reports")).toEqual([]);
    expect(await first.items(`/dishes/${review.dishId}/reviews`)).toEqual([]);
    expect((await first.ok("GET", `/dishes/${review.dishId}`)).reviewCount).toBe(0);
    expect((await fetch(review.photoUrl)).status).toBe(404);
    expect((await author.items("/account/notifications"))[0]).toMatchObject({
      status: "rejected",
      reason: "Advertising",
    });
    expect(await second.items("/account/notifications")).toMatchObject([
      { type: "report.resolved", outcome: "actioned" },
    ]);
  });

  test("follow a review through an edit, and are decided once", async () => {
    const [author, reporter] = [await server.signUp(), await server.signUp()];
    const review = await server.publishReview(author);
    await report(reporter, review.id, "Doubtful");
    const edit = await server.publishReview(author, { dishId: review.dishId });
    expect((await resolve(moderator, edit.id, { action: "dismiss" })).status).toBe(204);
    const late = await resolve(moderator, edit.id, { action: "remove", reason: "Too late" });
    expect(late.body.code).toBe("already_decided");
    expect(await reporter.items(`/dishes/${review.dishId}/reviews`)).toHaveLength(1);
  });

  test("cannot name what the reporter cannot see", async () => {
    const pending = await server.postReview(await server.signUp());
    expect((await report(await server.signUp(), pending.id, "Spam")).status).toBe(404);
  });

  test("about a moderator are for another moderator", async () => {
    const review = await server.publishReview(moderator);
    await report(await server.signUp(), review.id, "Biased");
    expect(await moderator.items("/moderation/reports")).toEqual([]);
    expect((await resolve(moderator, review.id, { action: "dismiss" })).body.code).toBe(
      "conflict_of_interest",
    );
    expect(
      (await resolve(await server.signUpModerator(), review.id, { action: "dismiss" })).status,
    ).toBe(204);
  });
});
