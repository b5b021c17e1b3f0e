import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { idsOf, NEARBY, startMeetScene } from "./scene";

const { server, person, people, meet, plan, inHours, dishAt, dishId, premium } =
  await startMeetScene();
const stranger = await person();

describe("hosting", () => {
  test.each([
    ["friendly", 4, { mood: "relaxed" }],
    ["romantic", 2, { format: "date" }],
    ["romantic", 4, { format: "singles" }],
    ["professional", 3, { field: "any_field", length: "60" }],
    ["leisure", 4, { activity: "walk" }],
  ])("a %s meet for %i needs only the contract's fields", async (type, seats, choices) => {
    const host = await person();
    const { status, body } = await host.post("/meets", plan({ type, seats }));
    expect(status).toBe(201);
    expect(body).toMatchObject({ hostId: host.id, seats, seatsLeft: seats - 1, state: "open" });
    expect(body).toMatchObject({ timeZone: "Europe/Paris", payer: "own", private: false });
    expect(body.choices).toEqual(choices);
    expect(body.endsAt).toBe(type === "professional" ? inHours(25) : null);
  });

  test.each([
    ["startsAt", 400, { startsAt: inHours(-1) }],
    ["startsAt", 400, { startsAt: inHours(0.99) }],
    ["startsAt", 400, { startsAt: "9999-12-31T23:00:00Z" }],
    ["startsAt", 400, { startsAt: "tomorrow" }],
    ["seats", 400, { seats: 9 }],
    ["seats", 400, { seats: 1 }],
    ["seats", 403, { seats: 5 }],
    ["seats", 400, { type: "romantic", seats: 3, choices: { format: "date" } }],
    ["type", 400, { type: "secret" }],
    ["dishId", 404, { dishId: randomUUID() }],
    ["description", 400, { type: "other", description: " " }],
    ["description", 400, { description: "x".repeat(501) }],
    ["coHostId", 400, { coHostId: stranger.id, private: true }],
    ["withUserId", 409, { withUserId: stranger.id }],
  ])("a bad %s is named, with a %i: %j", async (field, status, fields) => {
    const host = await person();
    const answer = await host.post("/meets", plan(fields));
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([status, [field]]);
    expect(await host.items("/account/meets")).toEqual([]);
  });

  test("an hour ahead is enough, and Premium is checked only when the meet is made", async () => {
    const host = await person({ premiumUntil: new Date(inHours(0.1)) });
    const large = await meet({ seats: 8, startsAt: inHours(1) }, host);
    server.advance(30 * 60_000);
    for (const guest of await people(5)) expect((await guest.join(large)).status).toBe(200);
    const kept = plan({ seats: 8, startsAt: large.startsAt, payer: "host" });
    expect(await host.ok("PUT", `/meets/${large.id}`, kept)).toMatchObject({ seatsLeft: 2 });
  });

  test("the time is kept in UTC, and the zone is the place's", async () => {
    const paris = await meet({ startsAt: "2027-03-28T19:30:00+02:00" });
    expect(paris.startsAt).toBe("2027-03-28T17:30:00.000Z");
    const tokyo = await meet({ dishId: await dishAt({ lat: 35.68, lng: 139.76 }) });
    expect(tokyo.timeZone).toBe("Asia/Tokyo");
  });

  test("a dish that loses its last review keeps its meets, and takes no new one", async () => {
    const author = await person();
    const review = await server.publishReview(author);
    const kept = await meet({ dishId: review.dishId });
    await author.ok("DELETE", `/reviews/${review.id}`);
    expect((await (await person()).join(kept)).body.dish.photoUrl).toBeNull();
    const refused = await author.post("/meets", plan({ dishId: review.dishId }));
    expect(refused.body.fields).toHaveProperty("dishId");
  });
});

describe("a description", () => {
  test("is hidden until approved, while the meet is open, and queued soonest first", async () => {
    const later = await meet({ description: "Later", startsAt: inHours(48) });
    const sooner = await meet({ description: "Sooner", startsAt: inHours(2) });
    expect(sooner).toMatchObject({ state: "open", description: "Sooner", descStatus: "pending" });
    const guest = await person();
    expect((await guest.join(sooner)).body).toMatchObject({ description: null, descStatus: null });
    expect(await server.moderator.items("/moderation/queue")).toMatchObject([
      { kind: "meet", text: "Sooner", startsAt: sooner.startsAt },
      { text: "Later" },
    ]);

    await server.approve(sooner.id);
    await server.reject(later.id, "Advertising");
    expect((await stranger.see(sooner)).description).toBe("Sooner");
    expect(await stranger.see(later)).toMatchObject({
      state: "open",
      description: null,
      descRejectionReason: null,
    });
    expect((await later.host.see(later)).descRejectionReason).toBe("Advertising");
  });

  test("keeps a meet of type other a draft until a version is approved", async () => {
    const draft = await meet({ type: "other", description: "Bring a book" });
    expect(draft.state).toBe("draft");
    expect((await stranger.join(draft)).status).toBe(404);
    await server.reject(draft.id);
    expect(await stranger.sees(draft)).toBe(false);

    const rewrite = (description) =>
      draft.host.ok("PUT", `/meets/${draft.id}`, plan({ type: "other", description }));
    await rewrite("Bring a poem");
    const seen = await server.entryFor(draft.id);
    await rewrite("Bring a song");
    const late = await server.moderator.post(`/moderation/queue/${seen.id}/decision`, {
      status: "approved",
    });
    expect(late.status).toBe(409);
    await server.approve(draft.id);
    expect(await stranger.see(draft)).toMatchObject({ state: "open", description: "Bring a song" });

    await (await person()).join(draft);
    await expect(rewrite("Bring money")).rejects.toThrow("meet_locked");
  });
});

describe("editing", () => {
  test("type, dish and time can change until a guest has joined", async () => {
    const mine = await meet();
    const edit = (fields) => mine.host.put(`/meets/${mine.id}`, plan(fields));
    expect((await edit({ type: "leisure" })).body.choices).toEqual({ activity: "walk" });
    for (const guest of await people(2)) await guest.join(mine);

    for (const change of [
      { type: "friendly" },
      { startsAt: inHours(30) },
      { dishId: await dishAt() },
    ]) {
      const { body } = await edit({ type: "leisure", ...change });
      expect([body.code, Object.keys(body.fields)]).toEqual(["meet_locked", Object.keys(change)]);
    }
    expect((await edit({ type: "leisure", seats: 2 })).body.fields).toHaveProperty("seats");
    expect((await edit({ type: "leisure", seats: 3 })).body.state).toBe("full");
    expect((await stranger.put(`/meets/${mine.id}`, plan())).status).toBe(403);
  });
});

describe("the lists", () => {
  test("nearby meets are filtered by type and choice, soonest first, without far or full ones", async () => {
    const lyon = { lat: 45.764, lng: 4.836 };
    const dishId = await dishAt(lyon);
    const work = (field, hours) =>
      meet({ dishId, type: "professional", choices: { field }, startsAt: inHours(hours) });
    const [tech, design] = [await work("tech", 9), await work("design", 3)];
    const walk = await meet({ dishId, type: "leisure", startsAt: inHours(5) });
    await (await person()).join(await meet({ dishId, seats: 2 }));
    await meet({ dishId: await dishAt({ lat: 45.97, lng: 5.13 }) });

    const listed = async (filter = "") =>
      idsOf(await stranger.items(`/meets?lat=${lyon.lat}&lng=${lyon.lng}${filter}`));
    expect(await listed()).toEqual(idsOf([design, walk, tech]));
    expect(await listed("&type=professional")).toEqual(idsOf([design, tech]));
    expect(await listed("&type=professional&field=tech")).toEqual([tech.id]);
    expect(await stranger.items(`/dishes/${dishId}/meets`)).toHaveLength(4);
    expect((await stranger.get(`${NEARBY}&type=secret`)).status).toBe(400);
  });

  test("nearby reaches across the antimeridian, and answers at a pole", async () => {
    const across = await meet({ dishId: await dishAt({ lat: -16.8, lng: -179.98 }) });
    expect(idsOf(await stranger.items("/meets?lat=-16.8&lng=179.98"))).toEqual([across.id]);
    expect(await stranger.items("/meets?lat=90&lng=0")).toEqual([]);
  });

  test("pages follow on without a gap or a repeat", async () => {
    const guest = await person(premium());
    const dishId = await dishAt({ lat: 43.6, lng: 1.44 });
    const made = [];
    for (let n = 0; n < 22; n++) {
      made.push(await meet({ dishId, startsAt: inHours(2 + n) }));
      await guest.join(made[n]);
    }
    for (const path of [
      "/meets?lat=43.6&lng=1.44&",
      "/account/meets?",
      `/dishes/${dishId}/meets?`,
    ]) {
      const first = await guest.ok("GET", path);
      const rest = await guest.items(`${path}cursor=${first.nextCursor}`);
      expect(idsOf([...first.items, ...rest])).toEqual(idsOf(made));
    }
  });
});

test("a moderator cancels a reported meet, and its members read why", async () => {
  const reported = await meet({ dishId });
  const guest = await person();
  await guest.join(reported);
  const target = { targetType: "meet", targetId: reported.id };
  await stranger.ok("POST", "/reports", { ...target, reason: "A sales pitch" });
  expect(await server.moderator.items("/moderation/reports")).toMatchObject([
    { target: { author: { id: reported.hostId }, startsAt: reported.startsAt } },
  ]);
  await server.moderator.ok("POST", "/moderation/reports/resolution", {
    ...target,
    action: "cancel",
    reason: "No selling",
  });
  for (const member of [guest, reported.host]) {
    expect(await member.see(reported)).toMatchObject({
      state: "cancelled",
      cancelReason: "No selling",
    });
    expect((await member.notifications())[0]).toMatchObject({
      change: "cancelled",
      reason: "No selling",
    });
  }
  expect((await stranger.see(reported)).cancelReason).toBeNull();
});
