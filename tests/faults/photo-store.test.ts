import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { picture } from "@dish/api/tests/support/pictures";
import { beforeAll, expect, it } from "vitest";
import type { ServerProcess } from "../support/command";
import { PARIS_VIEW, reviewOfNewDish } from "../support/content";
import { createSite, listenOnLoopback, signUp } from "../support/site";

// A stand-in, since a real store cannot be made full on cue.
const files = new Map<string, Buffer>();
let isFull = false;
const allowed = { list: true, read: true };
const store = await listenOnLoopback(async (request, response) => {
  const { method, url = "" } = request;
  const refuse = (status: number, code: string) =>
    response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);
  if (method === "PUT" && isFull) return refuse(507, "StorageFull");
  if (method === "PUT") files.set(url, await buffer(request));
  if (method === "GET" && !allowed.read) return refuse(403, "AccessDenied");
  if (!files.has(url)) return allowed.list ? refuse(404, "NoSuchKey") : refuse(403, "AccessDenied");
  response.end(method === "GET" ? files.get(url) : undefined);
});

const settings = {
  S3_ENDPOINT: store.url,
  S3_BUCKET: "photos",
  S3_ACCESS_KEY_ID: "tests",
  S3_SECRET_ACCESS_KEY: "a key that must stay out of the logs",
};

let server: ServerProcess;
beforeAll(async () => {
  server = await (await createSite(undefined, settings)).start();
});

const faults = {
  full: { begin: () => (isFull = true), end: () => (isFull = false) },
  down: {
    begin: () => store.server.close().closeAllConnections(),
    end: () => once(store.server.listen(Number(new URL(store.url).port), "127.0.0.1"), "listening"),
  },
};

it.each(["full", "down"])(
  "says so when the store is %s, and takes the same upload later",
  async (name) => {
    const author = await signUp(server.url);
    const photo = await picture();
    const upload = () => author.sendFile(photo, "photo.jpg", { "Idempotency-Key": "the draft's" });

    faults[name].begin();
    expect((await upload()).body).toMatchObject({ status: 503, code: "storage_unavailable" });
    expect((await author.get(`/dishes?${PARIS_VIEW}`)).status).toBe(200);

    await faults[name].end();
    const review = await author.ok("POST", "/reviews", reviewOfNewDish((await upload()).body.id));
    expect((await fetch(review.photoUrl)).status).toBe(200);
    expect(server.output()).not.toContain(settings.S3_SECRET_ACCESS_KEY);
  },
);

it("answers 503, not 404, for a photo while the store is down", async () => {
  const author = await signUp(server.url);
  const { url } = (await author.sendFile(await picture())).body;
  faults.down.begin();
  expect((await fetch(url)).status).toBe(503);
  await faults.down.end();
  expect((await fetch(url)).status).toBe(200);
});

it("needs no right to list, and still tells a missing photo from one it may not read", async () => {
  allowed.list = false;
  const { url: origin } = await (await createSite(undefined, settings)).start();
  const { url } = (await (await signUp(origin)).sendFile(await picture())).body;
  allowed.read = false;
  expect((await fetch(url)).status).toBe(503);
  allowed.read = true;
  files.clear();
  expect((await fetch(url)).status).toBe(404);
});
