import { once } from "node:events";
import { request } from "node:http";
import { rowsOf } from "@dish/api/db/rows";
import { contextOf } from "@dish/api/services/core/context";
import { nudge } from "@dish/api/services/core/notify";
import { picture } from "@dish/api/tests/support/pictures";
import { sql } from "drizzle-orm";
import { expect, it, vi } from "vitest";
import { WebSocket } from "ws";
import { createSite, hasPostgres, type Person, signUp } from "../support/site";

/** Sends the first half of an upload once the server is reading it. */
async function beginUpload(url: string, { token }: Person, side = 1200, padding = 0) {
  const form = new FormData();
  form.set("file", new Blob([await picture("large", side), Buffer.alloc(padding)]), "photo.jpg");
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const upload = request(`${url}/media`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": encoded.headers.get("Content-Type"),
      "Content-Length": body.length,
      Expect: "100-continue",
    },
  });
  await once(upload, "continue");
  const half = Math.floor(body.length / 2);
  await new Promise((resolve) => upload.write(body.subarray(0, half), resolve));
  return {
    cut: () => upload.on("error", () => {}).destroy(),
    finish: async () => (await once(upload.end(body.subarray(half)), "response"))[0].statusCode,
  };
}

async function openSocket(url: string, { token }: Person) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/events`);
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await once(socket, "message");
  return socket;
}

it("keeps nothing of uploads that are cut off, and takes the next", async () => {
  const site = await createSite();
  const server = await site.start();
  const author = await signUp(server.url);

  for (let turn = 0; turn < 5; turn++) (await beginUpload(server.url, author)).cut();
  const id = await author.upload();

  expect(await server.stop()).toMatchObject({
    code: 0,
    output: expect.not.stringMatching(/"status":5|"error"/),
  });
  expect(
    await site.inspect(({ database }) => rowsOf(database.db, sql`select id from media`)),
  ).toEqual([{ id }]);
});

it("lets no stalled sender hold up anyone else's upload", async () => {
  const server = await (await createSite()).start();
  const [stalled, other] = await Promise.all([signUp(server.url), signUp(server.url)]);
  const uploads = await Promise.all(
    Array.from({ length: 40 }, () => beginUpload(server.url, stalled, 64)),
  );
  await other.upload();
  for (const { cut } of uploads) cut();
  await stalled.upload();
});

it("takes a large upload while five people stall in theirs, and one queues more", async () => {
  const PADDING = 2.1 * 1024 * 1024;
  const server = await (await createSite()).start();
  const [other, ...stalled] = await Promise.all(
    Array.from({ length: 6 }, () => signUp(server.url)),
  );
  const begin = (person: Person) => beginUpload(server.url, person, 64, PADDING);
  const uploads = await Promise.all(stalled.map(begin));
  const photo = Buffer.concat([await picture(), Buffer.alloc(PADDING)]);
  const queued = Array.from({ length: 6 }, () => stalled[0].sendFile(photo));

  expect((await other.sendFile(photo)).status).toBe(201);
  // They would have been cut off, had it waited for their turns.
  for (const { finish } of uploads) expect(await finish()).toBe(201);
  for (const { status } of await Promise.all(queued)) expect(status).toBe(201);
});

it("finishes a request under way, and says goodbye to sockets, when asked to stop", async () => {
  const server = await (await createSite()).start();
  const author = await signUp(server.url);
  const socket = await author.listen();
  const upload = await beginUpload(server.url, author);

  const stopped = server.stop();
  expect(await socket.closed).toBe(1001);
  expect(await upload.finish()).toBe(201);

  const { code, output } = await stopped;
  const log = output
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect([code, log.at(-1).msg]).toEqual([0, "stopped"]);
  expect(output).not.toContain(author.token);
});

it("closes a socket that sends more than a greeting needs", async () => {
  const server = await (await createSite()).start();
  const person = await signUp(server.url);
  const socket = await openSocket(server.url, person);
  socket.send("x".repeat(1025));
  expect((await once(socket, "close"))[0]).toBe(1009);
  expect((await person.get("/health")).status).toBe(200);
});

it.runIf(hasPostgres)(
  "drops a socket that never reads, and goes on serving the others",
  async () => {
    const EVENTS = 3000;
    const site = await createSite("postgres");
    const server = await site.start();
    const [deaf, attentive] = await Promise.all([signUp(server.url), signUp(server.url)]);
    const [stuck, healthy] = await Promise.all([openSocket(server.url, deaf), attentive.listen()]);
    stuck.pause();

    // Padded to 20 MB in all, which is more than the system's own buffers take.
    await site.inspect(async (platform) => {
      for (let turn = 0; turn < EVENTS; turn++) {
        await nudge(contextOf(platform), [deaf.id], { type: "refresh", padding: "x".repeat(7000) });
      }
      await nudge(contextOf(platform), [attentive.id]);
    });
    await healthy.waitFor("refresh");

    const received = vi.fn();
    stuck
      .on("message", received)
      .on("error", () => {})
      .resume();
    await vi.waitUntil(() => stuck.readyState === WebSocket.CLOSED, 20_000);
    expect(received.mock.calls.length).toBeLessThan(EVENTS);
    await server.stop();
  },
);
