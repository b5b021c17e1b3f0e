import { readFileSync, truncateSync, writeFileSync } from "node:fs";
import { picture } from "@dish/api/tests/support/pictures";
import { SOCKET_UNAUTHENTICATED } from "@dish/domain/notifications/events";
import sharp from "sharp";
import { beforeAll, expect, it } from "vitest";
import type { ServerProcess } from "../support/command";
import { HEIC_PHOTO } from "../support/content";
import { createSite, openSite, type Person, signUp, tempPath } from "../support/site";

const KB = 1024;
const MB = 1024 * KB;

let server: ServerProcess;
let moderator: Person;
beforeAll(async () => {
  ({ server, moderator } = await openSite(await createSite()));
});

/** The statuses of `times` calls made one after another, each once. */
async function statusesOf(times: number, call: () => Promise<{ status: number }>) {
  const statuses = new Set<number>();
  for (let turn = 0; turn < times; turn++) statuses.add((await call()).status);
  return [...statuses];
}

function expectTooOften({ status, headers, body }, windowSeconds: number) {
  expect([status, body.code]).toEqual([429, "too_often"]);
  expect(Number(headers.get("Retry-After"))).toBeGreaterThan(0);
  expect(Number(headers.get("Retry-After"))).toBeLessThanOrEqual(windowSeconds);
}

it("takes a photo of 25 MB, and not one byte more", async () => {
  const person = await signUp(server.url);
  const padded = async (bytes: number) => Buffer.concat([await picture()], bytes);
  expect((await person.sendFile(await padded(25 * MB))).status).toBe(201);
  const { body } = await person.sendFile(await padded(25 * MB + 1));
  expect(body).toMatchObject({ status: 413, detail: expect.stringContaining("25 MB") });
});

const plain = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: "teal" } });

it("takes a phone's 50 MP photo, and not one row more than 52 megapixels", async () => {
  const person = await signUp(server.url);
  const send = async (width: number, height: number) =>
    person.sendFile(await plain(width, height).jpeg().toBuffer());
  expect((await send(8160, 6144)).status).toBe(201);
  expect((await send(10_000, 5200)).status).toBe(201);
  const { body } = await send(10_000, 5201);
  expect(body).toMatchObject({ status: 413, detail: expect.stringContaining("52 megapixels") });
});

it("refuses a 16-bit picture of that size", async () => {
  const deep = await plain(8160, 6144).toColourspace("rgb16").png().toBuffer();
  const { body } = await (await signUp(server.url)).sendFile(deep);
  expect(body).toMatchObject({ status: 413, detail: expect.stringContaining("210 MB") });
});

it("makes five exports an hour for one person", async () => {
  const [person, another] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const answers = await Promise.all(
    Array.from({ length: 30 }, () => person.get("/account/export")),
  );
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
  expectTooOften(await person.get("/account/export"), 3600);
  expect((await another.get("/account/export")).status).toBe(200);
});

it("keeps one person's 20 newest sockets", async () => {
  const person = await signUp(server.url);
  const sockets = [];
  for (let count = 0; count < 25; count++) sockets.push(await person.listen());
  await Promise.all(sockets.slice(0, 5).map(({ closed }) => closed));
  await person.ok("DELETE", "/auth/session");
  const codes = await Promise.all(sockets.slice(5).map(({ closed }) => closed));
  expect(new Set(codes)).toEqual(new Set([SOCKET_UNAUTHENTICATED]));
});

it.runIf(HEIC_PHOTO)("refuses a HEIC whose header says one row over 25 megapixels", async () => {
  const sides = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer).swap32();
  const heic = readFileSync(HEIC_PHOTO);
  heic.set(sides(5000, 5001), heic.indexOf(sides(4032, 3024)));
  const { body } = await (await signUp(server.url)).sendFile(heic);
  expect(body).toMatchObject({ status: 413, detail: expect.stringContaining("25 megapixels") });
});

it("takes a JSON body of 64 KB, and not one byte more, with or without a length", async () => {
  const { token } = await signUp(server.url);
  const send = async (body: BodyInit) => {
    const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
    return (
      await fetch(`${server.url}/account`, { method: "PATCH", headers, body, duplex: "half" })
    ).status;
  };
  const json = (bytes: number) => new Blob(['{"usageStats":true}'.padEnd(bytes)]);
  expect([await send(json(64 * KB)), await send(json(64 * KB).stream())]).toEqual([200, 200]);
  expect([await send(json(64 * KB + 1)), await send(json(64 * KB + 1).stream())]).toEqual([
    413, 413,
  ]);
});

it("refuses a place file of one byte over 200 MB", async () => {
  const file = tempPath("places.csv");
  writeFileSync(file, "name,lat,lng\n");
  truncateSync(file, 200 * MB + 1);
  const site = await createSite();
  expect(await site.run("import-places", file)).toEqual({
    code: 1,
    output: expect.stringContaining("200 MB"),
  });
});

it("takes 200 uploads an hour from one person", async () => {
  const [person, another] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const photo = await picture();
  expect(await statusesOf(200, () => person.sendFile(photo))).toEqual([201]);
  expectTooOften(await person.sendFile(photo), 3600);
  expect((await another.sendFile(photo)).status).toBe(201);
});

it("takes 120 other writes a minute from one person, and any number of decisions", async () => {
  const write = () => moderator.patch("/account", { usageStats: true });
  expect(await statusesOf(120, write)).toEqual([200]);
  expectTooOften(await write(), 60);
  const decide = () =>
    moderator.post(`/moderation/queue/${moderator.id}/decision`, { status: "approved" });
  expect(await statusesOf(121, decide)).toEqual([404]);
});

it("takes 300 sign-ins a minute from one address", async () => {
  const { url } = await (await createSite()).start();
  const person = await signUp(url);
  const signIn = () => person.post("/auth/session", { idToken: "not one" });
  expect(await statusesOf(299, signIn)).toEqual([401]);
  expectTooOften(await signIn(), 60);
});
