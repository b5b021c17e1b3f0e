import { unseatOwner } from "@dish/api/services/business/release";
import { describe, expect, test } from "vitest";
import { PARIS, startTestServer } from "../support/server";
import { ownersOn } from "./owners";

const server = await startTestServer();
const { claim, ownerOfNewPlace } = ownersOn(server);
const { moderator } = server;
const diner = await server.signUp();
const statusOf = async (url) => (await fetch(url)).status;
const cardFor = async (id) =>
  (await moderator.items("/moderation/queue")).find((entry) => entry.targetId === id);
const decision = (entry) =>
  moderator.post(`/moderation/queue/${entry.id}/decision`, { status: "approved" });

describe("a claim", () => {
  test("shows its proof to moderators alone, who delete it by deciding", async () => {
    const owner = await server.signUp();
    const place = await server.addPlace({ name: "Chez Claim" });
    const live = await owner.listen();
    const sent = await claim(owner, place.id, "I am the chef");
    expect(JSON.stringify([sent, await owner.items("/account/claims")])).not.toContain("/photos/");
    expect(await owner.ok("GET", `/places/${place.id}`)).toMatchObject({
      claimStatus: "pending",
      ownedByViewer: false,
    });
    expect(await diner.ok("GET", `/places/${place.id}`)).toMatchObject({
      claimStatus: "none",
      claimable: true,
    });
    expect((await owner.get("/moderation/queue")).status).toBe(403);

    const { photoUrl, ...card } = await cardFor(sent.id);
    expect(card).toMatchObject({
      kind: "claim",
      text: "I am the chef",
      place: { name: "Chez Claim" },
    });
    expect(await statusOf(photoUrl)).toBe(200);
    expect(await statusOf(photoUrl.split("?")[0])).toBe(404);

    await server.approve(sent.id);
    expect(await live.waitFor("moderation.result")).toMatchObject({
      kind: "claim",
      status: "approved",
      subject: "Chez Claim",
    });
    expect(await statusOf(photoUrl)).toBe(404);
    await server.sweep();
    const key = new URL(photoUrl).pathname.split("/")[2];
    expect([...server.platform.photoStore.files.keys()].join()).not.toContain(key);
    expect(await owner.items("/account/claims")).toMatchObject([{ note: null }]);
    expect((await owner.ok("GET", "/business")).places).toMatchObject([{ id: place.id }]);
    expect((await owner.ok("GET", "/account")).role).toBe("owner");
    const seen = await diner.ok("GET", `/places/${place.id}`);
    expect(seen).toMatchObject({ claimable: false, ownedByViewer: false });
    expect(JSON.stringify(seen)).not.toContain(owner.id);
  });

  test("can be sent again after a refusal, and a decision names the version seen", async () => {
    const person = await server.signUp();
    const place = await server.addPlace();
    await server.reject((await claim(person, place.id)).id, "Unreadable");
    expect(await person.items("/account/claims")).toMatchObject([
      { status: "rejected", rejectionReason: "Unreadable" },
    ]);

    const seen = await cardFor((await claim(person, place.id)).id);
    const latest = await claim(person, place.id);
    expect((await decision(seen)).body.code).toBe("superseded");
    expect(await statusOf(seen.photoUrl)).toBe(404);
    expect(await person.items("/account/claims")).toMatchObject([
      { id: latest.id, status: "pending" },
    ]);

    expect((await diner.delete(`/claims/${latest.id}`)).status).toBe(404);
    await person.ok("DELETE", `/claims/${latest.id}`);
    expect(await cardFor(latest.id)).toBeUndefined();
  });

  test("cannot be made on a place that nobody has checked yet", async () => {
    const person = await server.signUp();
    const { placeId } = await server.postReview(person, { place: { name: "Made up", ...PARIS } });
    const answer = await person.post("/claims", { placeId, mediaId: await person.upload() });
    expect(answer.body.code).toBe("not_found");
  });

  test("of a moderator is for another moderator", async () => {
    const { id } = await claim(moderator, (await server.addPlace()).id);
    expect(await cardFor(id)).toBeUndefined();
    const path = `/moderation/queue/${(await server.entryFor(id)).id}/decision`;
    const approval = { status: "approved" };
    expect((await moderator.post(path, approval)).body.code).toBe("conflict_of_interest");
    expect((await (await server.signUpModerator()).post(path, approval)).status).toBe(200);
  });

  test("of a rival never unseats the owner, even when both are approved at once", async () => {
    const place = await server.addPlace();
    const rivals = [await server.signUp(), await server.signUp()];
    const entries = await Promise.all(
      rivals.map(async (rival) => server.entryFor((await claim(rival, place.id)).id)),
    );
    const answers = await Promise.all(entries.map(decision));
    expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      "already_claimed",
      "approved",
    ]);

    const loser = answers.findIndex(({ status }) => status === 409);
    await server.reject(entries[loser].targetId);
    await rivals[loser].ok("DELETE", `/claims/${entries[loser].targetId}`);
    expect((await rivals[1 - loser].ok("GET", "/business")).places).toHaveLength(1);
    const late = await diner.post("/claims", { placeId: place.id, mediaId: await diner.upload() });
    expect(late.body.code).toBe("already_claimed");
  });

  test("takes its owner's own ratings there out of the mean", async () => {
    const owner = await server.signUp();
    const { dishId, placeId } = await server.publishReview(diner, { rating: 2 });
    await server.publishReview(owner, { dishId, rating: 5 });
    const elsewhere = await server.publishReview(owner, { placeId: (await server.addPlace()).id });
    await server.approve((await claim(owner, placeId)).id);
    expect(await owner.items("/account/reviews")).toMatchObject([{ id: elsewhere.id }]);
    expect(await diner.ok("GET", `/dishes/${dishId}`)).toMatchObject({
      avgRating: 2,
      reviewCount: 1,
    });
    const again = await owner.post("/reviews", {
      dishId,
      rating: 5,
      mediaId: await owner.upload(),
    });
    expect(again.body.code).toBe("own_place");
  });

  test.each([
    ["giving the place up", ({ owner, claimId }) => owner.ok("DELETE", `/claims/${claimId}`)],
    ["closing the account", ({ owner }) => owner.ok("DELETE", "/account")],
    ["the operator's command", ({ placeId }) => unseatOwner(server.context(), placeId)],
  ])("ends by %s, with its replies and highlights", async (_, end) => {
    const business = await ownerOfNewPlace();
    const { owner, placeId } = business;
    const { id, dishId } = await server.publishReview(diner, { placeId });
    await server.approve((await owner.ok("PUT", `/reviews/${id}/reply`, { text: "Thanks" })).id);
    await owner.ok("PUT", `/dishes/${dishId}/highlight`, { highlighted: true });

    await end(business);
    expect((await diner.ok("GET", `/places/${placeId}`)).claimable).toBe(true);
    expect((await diner.ok("GET", `/reviews/${id}`)).ownerReply).toBeNull();
    expect((await diner.ok("GET", `/dishes/${dishId}`)).highlighted).toBe(false);
  });
});

describe("a reply", async () => {
  const { owner, placeId } = await ownerOfNewPlace();
  const reply = (id, text) => owner.ok("PUT", `/reviews/${id}/reply`, { text });
  const shownOn = async (id) => (await diner.ok("GET", `/reviews/${id}`)).ownerReply;

  test("shows once approved, stays while its replacement waits, and follows an edited review", async () => {
    const { id, dishId } = await server.publishReview(diner, { placeId, text: "Too salty" });
    const first = await reply(id, "Sorry");
    expect(await shownOn(id)).toBeNull();
    expect(await cardFor(first.id)).toMatchObject({
      kind: "reply",
      text: "Sorry",
      earlierText: "Too salty",
    });
    await server.approve(first.id);
    await server.reject((await reply(id, "You are wrong")).id, "Rude");
    expect(await owner.items(`/business/places/${placeId}/reviews`)).toMatchObject([
      {
        ownerReply: "Sorry",
        reply: { text: "You are wrong", status: "rejected", rejectionReason: "Rude" },
      },
    ]);

    const waiting = await reply(id, "Come again");
    const edited = await server.publishReview(diner, { dishId, rating: 5 });
    expect(await shownOn(edited.id)).toBe("Sorry");
    await server.approve(waiting.id);
    expect(await shownOn(edited.id)).toBe("Come again");
    await owner.ok("DELETE", `/reviews/${edited.id}/reply`);
    expect(await shownOn(edited.id)).toBeNull();
  });

  test("is flagged like a review, and leaves the queue when its review is deleted", async () => {
    const { id } = await server.publishReview(diner, { placeId, dishName: "Gone" });
    const sent = await reply(id, "Call 06 12 34 56 78");
    const entry = await cardFor(sent.id);
    expect(entry.flags).toEqual(["contact_details"]);
    await diner.ok("DELETE", `/reviews/${id}`);
    expect((await decision(entry)).body.code).toBe("superseded");
    await server.sweep();
    await expect(server.entryFor(sent.id)).rejects.toThrow("Nothing waits");
  });

  test("cannot answer a pending review, or one by someone who blocked the owner", async () => {
    const author = await server.signUp();
    const { id } = await server.postReview(author, { placeId });
    const attempt = async () => (await owner.put(`/reviews/${id}/reply`, { text: "Hi" })).status;
    expect(await attempt()).toBe(404);
    await server.approve(id);
    await author.ok("POST", "/blocks", { blockedId: owner.id });
    expect(await attempt()).toBe(404);
    expect(JSON.stringify(await owner.items(`/business/places/${placeId}/reviews`))).not.toContain(
      id,
    );
  });

  test("or anything else of an owner's is refused at another's place", async () => {
    const other = await ownerOfNewPlace();
    const { id, dishId } = await server.publishReview(diner, { placeId: other.placeId });
    const answers = await Promise.all([
      owner.put(`/reviews/${id}/reply`, { text: "Ours is better" }),
      owner.delete(`/reviews/${id}/reply`),
      owner.put(`/dishes/${dishId}/highlight`, { highlighted: false }),
      owner.get(`/business/dishes/${dishId}/statistics`),
      owner.get(`/business/places/${other.placeId}/reviews`),
      owner.get(`/business/places/${other.placeId}/dishes`),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(403));
  });
});
