import { reports } from "@dish/api/db/schema/moderation";
import { notifications } from "@dish/api/db/schema/notifications";
import { savePlaces } from "@dish/api/services/catalogue/save-places";
import { readPlaceFile } from "@dish/api/services/places/import/read";
import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { ownersOn } from "../business/owners";
import { startMeetScene } from "../meets/scene";
import { PARIS } from "../support/server";

const { server, person, meet } = await startMeetScene();
const { moderator } = server;
const { claim, ownerOfNewPlace } = ownersOn(server);

let spots = 0;
const addPlace = (name, fields = {}) =>
  server.addPlace({ name, lat: 48 + ++spots / 100, lng: 2, ...fields });
const mend = (place, verb, body?) => moderator.post(`/moderation/places/${place.id}/${verb}`, body);
const onMap = (diner, { lat, lng }) =>
  diner.items(`/dishes?bbox=${lng - 0.001},${lat - 0.001},${lng + 0.001},${lat + 0.001}`);
const found = (diner, q, { lat, lng }) =>
  diner.items(`/places?${new URLSearchParams({ q, lat, lng })}`);
const heard = async (someone, type) =>
  (await someone.items("/account/notifications")).filter((notice) => notice.type === type);
const report = (diner, targetType, targetId) =>
  diner.ok("POST", "/reports", { targetType, targetId, reason: "It has closed" });
const reportedIds = async () =>
  (await moderator.items("/moderation/reports")).map(({ targetId }) => targetId);
const importText = (text) => savePlaces(server.context(), readPlaceFile(text, "city").entries);

describe("merging places", () => {
  test("brings dishes, reviews, reports, claims and meets, and the old link still works", async () => {
    const from = await addPlace("Chez Lili", { phone: "+33 1 45 39 31 31" });
    const into = await addPlace("Lili");
    const [ana, ben, owner] = [await person(), await person(), await person()];
    const rate = (author, place, dishName, rating) =>
      server.publishReview(author, { placeId: place.id, dishName, rating });
    const soup = await rate(ana, from, "Soupe", 2);
    const keptSoup = await rate(ben, into, "soupe", 5);
    await rate(ana, into, "Soupe", 3);
    const tart = await rate(ana, from, "Tarte", 4);
    await rate(owner, into, "Soupe", 5);
    const waiting = await server.postReview(ben, { placeId: from.id, dishName: "Flan" });
    await server.approve((await claim(owner, from.id)).id);
    const planned = await meet({ dishId: tart.dishId });
    await report(ben, "dish", soup.dishId);

    expect((await mend(from, "merge", { intoId: into.id })).body).toMatchObject({
      id: into.id,
      owned: true,
      dishCount: 2,
    });
    await server.approve(waiting.id);

    const dishes = await ana.items(`/places/${from.id}/dishes`);
    expect(Object.fromEntries(dishes.map(({ name, reviewCount }) => [name, reviewCount]))).toEqual({
      soupe: 2,
      Tarte: 1,
      Flan: 1,
    });
    expect(await onMap(ana, from)).toEqual([]);
    expect(await onMap(ana, into)).toMatchObject([{ more: 2 }]);
    expect(await owner.ok("GET", `/places/${from.id}`)).toMatchObject({
      id: into.id,
      ownedByViewer: true,
      claimStatus: "approved",
      phone: from.phone,
      otherNames: ["Chez Lili"],
    });
    expect(await found(ana, "chez lili", from)).toMatchObject([{ id: into.id }]);
    expect(await planned.host.see(planned)).toMatchObject({
      place: { id: into.id, lat: into.lat },
    });
    expect(await reportedIds()).toContain(keptSoup.dishId);
    expect(await heard(owner, "place.mended")).toMatchObject([
      { change: "merged", placeId: into.id },
    ]);
    expect(
      (await server.postReview(await person(), { placeId: from.id, dishName: "Tarte" })).dishId,
    ).toBe(tart.dishId);
  });

  test("is refused for one place, into a closed one, and between two owners", async () => {
    const [one, other] = [await ownerOfNewPlace(), await ownerOfNewPlace()];
    const closed = await addPlace("Gone", { closedAt: server.now() });
    const codeFor = async (intoId) =>
      (await mend({ id: one.placeId }, "merge", { intoId })).body.code;
    expect(await codeFor(one.placeId)).toBe("invalid");
    expect(await codeFor(closed.id)).toBe("place_closed");
    expect(await codeFor(other.placeId)).toBe("two_owners");
  });

  test("is offered for a new place with a listed namesake, whose unchecked name then stays hidden", async () => {
    const listed = await addPlace("Le Bœuf Gourmand");
    const diner = await person();
    const review = await server.postReview(diner, {
      place: { name: "boeuf gourmant", lat: listed.lat + 0.0005, lng: 2 },
    });
    const entry = (await moderator.items("/moderation/queue")).find(
      ({ author }) => author.id === diner.id,
    );
    expect(entry.place.namesakes).toEqual([
      { id: listed.id, name: listed.name, address: "", metres: 56 },
    ]);

    await mend(entry.place, "merge", { intoId: listed.id });
    await server.approve(review.id);
    expect(await onMap(diner, listed)).toMatchObject([{ placeId: listed.id }]);
    expect(await found(diner, "boeuf", listed)).toMatchObject([{ id: listed.id, otherNames: [] }]);
  });

  test("clears the office's list of twins, and no import brings one back", async () => {
    const file = "osmid,name,lat,lng\n1,Twin,30,30\n2,Twin,30.0002,30\n3,Twin,30.01,30";
    await importText(file);
    const twins = async () =>
      (await moderator.items("/moderation/places")).filter(({ name }) => name === "Twin");
    const [one, other, ...rest] = await twins();
    expect(rest).toEqual([]);
    await mend(one, "merge", { intoId: other.id });
    expect(await importText(file)).toMatchObject({ added: [], unchanged: 3 });
    expect(await twins()).toEqual([]);
  });

  test("gives a diner's place the other's source, which then keeps its details current", async () => {
    const kept = await addPlace("Chez Momo", { source: "diner" });
    const row = (hours) => `osmid,name,lat,lng,opening_hours\n9,Momo's,${kept.lat},2.001,${hours}`;
    await importText(row("24/7"));
    const imported = (await found(moderator, "momo", kept)).find(({ id }) => id !== kept.id);
    await mend(imported, "merge", { intoId: kept.id });
    await importText(row("Mo 12:00-14:00"));
    expect(await found(moderator, "momo", kept)).toMatchObject([
      {
        id: kept.id,
        name: "Chez Momo",
        lng: 2,
        providerId: "node/9",
        openingHours: "Mo 12:00-14:00",
      },
    ]);
  });
});

test("a renamed and moved place takes its dishes and meets along, and imports keep the correction", async () => {
  const row = (address) => `osmid,name,lat,lng,address\n5,Wrong,47,2,${address}`;
  await importText(row(""));
  const [place] = await found(moderator, "wrong", { lat: 47, lng: 2 });
  const { dishId } = await server.publishReview(await person(), { placeId: place.id });
  const planned = await meet({ dishId });
  const right = { name: "Right", lat: 47.02, lng: 2 };

  await moderator.ok("PATCH", `/moderation/places/${place.id}`, right);
  await importText(row("3 rue Haute"));
  expect(await found(moderator, "right", right)).toMatchObject([
    { ...right, id: place.id, address: "3 rue Haute" },
  ]);
  expect(await onMap(moderator, right)).toMatchObject([{ id: dishId, placeName: "Right" }]);
  expect(await planned.host.see(planned)).toMatchObject({ place: right });
  expect(await heard(planned.host, "meet.updated")).toMatchObject([{ change: "place_moved" }]);
});

test("a dish's report can close its place, and reopening brings back what was still served", async () => {
  const place = await addPlace("Fermé");
  const [ana, ben] = [await person(), await person()];
  const rate = (dishName) => server.publishReview(ana, { placeId: place.id, dishName });
  const [soup, tart, old] = [await rate("Soupe"), await rate("Tarte"), await rate("Vieux pâté")];
  const waiting = await server.postReview(ben, { placeId: place.id, dishName: "Flan" });
  const [overTart, overOld] = [
    await meet({ dishId: tart.dishId }),
    await meet({ dishId: old.dishId }),
  ];
  const resolve = (targetId, action) =>
    moderator.ok("POST", "/moderation/reports/resolution", {
      targetType: "dish",
      targetId,
      action,
      reason: "Gone",
    });
  await report(ben, "dish", old.dishId);
  await resolve(old.dishId, "retire");
  expect(await overOld.host.see(overOld)).toMatchObject({ state: "cancelled" });
  expect(await moderator.items("/moderation/dishes?q=pate")).toMatchObject([
    { id: old.dishId, retired: true },
  ]);

  server.advance(1000);
  await ana.put(`/account/saved-dishes/${tart.dishId}`);
  await report(ben, "dish", soup.dishId);
  await report(ana, "place", place.id);
  await resolve(soup.dishId, "close_place");
  await server.approve(waiting.id);

  expect(await onMap(ana, place)).toEqual([]);
  expect(await found(ana, "ferme", place)).toEqual([]);
  expect(await ana.ok("GET", `/places/${place.id}`)).toMatchObject({
    closed: true,
    claimable: false,
  });
  expect(await overTart.host.see(overTart)).toMatchObject({ state: "cancelled" });
  expect(await heard(ana, "place.mended")).toMatchObject([{ change: "closed", reason: "Gone" }]);
  expect(await reportedIds()).not.toContain(place.id);
  await expect(server.postReview(ben, { dishId: soup.dishId })).rejects.toThrow("place_closed");
  expect((await moderator.post(`/moderation/dishes/${soup.dishId}/restore`)).body.code).toBe(
    "place_closed",
  );
  expect(await moderator.items("/moderation/places?state=closed&q=ferm")).toMatchObject([
    { id: place.id },
  ]);

  await mend(place, "reopen");
  expect(await onMap(ana, place)).toMatchObject([{ more: 2 }]);
  expect(await ana.ok("GET", `/dishes/${old.dishId}`)).toMatchObject({ retired: true });
});

describe("an owner's corrections", () => {
  const lunchOnWednesday = [[], [], [{ from: "12:00", to: "14:00" }], [], [], [], []];

  async function ownedFromFile(id) {
    const row = (phone, wheelchair = "") =>
      `osmid,name,lat,lng,phone,website,wheelchair\n${id},Owned ${id},${PARIS.lat},${PARIS.lng},${phone},old.example.org,${wheelchair}`;
    await importText(row("01 45 39 31 31"));
    const [place] = await found(moderator, `Owned ${id}`, PARIS);
    const owner = await person();
    const { id: claimId } = await claim(owner, place.id);
    await server.approve(claimId);
    const path = `/places/${place.id}`;
    return {
      place,
      owner,
      claimId,
      row,
      path,
      correct: (body) => owner.patch(`${path}/details`, body),
    };
  }

  test("outlast an import, and go when the owner does", async () => {
    const { owner, claimId, row, path, correct } = await ownedFromFile(700);
    await correct({ week: lunchOnWednesday, phone: "01 45 08 07 41", diets: ["halal"] });
    await importText(row("01 43 58 02 15", "yes"));
    expect(await moderator.ok("GET", path)).toMatchObject({
      phone: "+33 1 45 08 07 41",
      openingHours: "We 12:00-14:00",
      opening: { open: true, until: "2027-01-06T13:00:00.000Z" },
      diets: ["halal"],
      wheelchair: "yes",
    });
    await owner.ok("DELETE", `/claims/${claimId}`);
    expect(await moderator.ok("GET", path)).toMatchObject({
      phone: "+33 1 43 58 02 15",
      opening: null,
      diets: [],
    });
  });

  test("in the owner's own words wait for a moderator, who can take them down again", async () => {
    const { place, path, correct } = await ownedFromFile(800);
    const words = { website: "https://new.example.org/", otherNames: ["Zanzibar"] };
    expect((await correct({ ...words, website: "new.example.org" })).body.beingChecked).toEqual(
      words,
    );
    const before = { website: "https://old.example.org/", otherNames: [], beingChecked: null };
    expect(await (await person()).ok("GET", path)).toMatchObject(before);
    await server.reject(place.id);
    expect((await correct({})).body).toMatchObject(before);

    await correct(words);
    const entry = await server.entryFor(place.id);
    await server.approve(place.id);
    expect(await found(moderator, "zanzibar", PARIS)).toMatchObject([words]);
    await moderator.ok("POST", `/moderation/queue/${entry.id}/take-down`, { reason: "Not theirs" });
    expect(await moderator.ok("GET", path)).toMatchObject(before);
  });

  test("are refused whole if one is no address", async () => {
    const { path, correct } = await ownedFromFile(900);
    for (const [field, value, code] of [
      ["phone", "12 34", "bad_phone"],
      ["phone", "08 99 12 34 56", "bad_phone"],
      ["website", "javascript:alert(1)", "bad_website"],
    ]) {
      expect((await correct({ wheelchair: "no", [field]: value })).body).toMatchObject({
        code,
        fields: { [field]: expect.any(String) },
      });
    }
    expect(await moderator.ok("GET", path)).toMatchObject({ wheelchair: null });
  });
});

test("closing a place erases the report of someone who has since left, and tells only the others", async () => {
  const place = await addPlace("Le Disparu");
  const [stays, leaves] = [await person(), await person()];
  for (const diner of [stays, leaves]) await report(diner, "place", place.id);
  await leaves.ok("DELETE", "/account");
  await mend(place, "close", { reason: "Shut" });

  expect(await heard(stays, "report.resolved")).toHaveLength(1);
  expect(await server.db.$count(reports, eq(reports.reporterId, leaves.id))).toBe(0);
  expect(await server.db.$count(notifications, eq(notifications.userId, leaves.id))).toBe(0);
});

test("a merged place's old id still lists its meets", async () => {
  const [from, into] = [await addPlace("Ancien"), await addPlace("Nouveau")];
  const { dishId } = await server.publishReview(await person(), { placeId: from.id });
  const table = await meet({ dishId });
  await mend(from, "merge", { intoId: into.id });
  expect(await table.host.items(`/places/${from.id}/meets`)).toMatchObject([{ id: table.id }]);
});
