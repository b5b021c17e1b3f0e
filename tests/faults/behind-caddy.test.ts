import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { request } from "node:https";
import { json } from "node:stream/consumers";
import { certificateIn, hasOpenssl } from "@dish/api/tests/support/certificates";
import { freePort } from "@dish/api/tests/support/free-port";
import { picture } from "@dish/api/tests/support/pictures";
import { expect, it, onTestFinished, vi } from "vitest";
import { WebSocket } from "ws";
import { canRun, findCaddy } from "../../scripts/programs.mjs";
import { createSite, signUp, tempPath } from "../support/site";

const hasCaddy = canRun("The tests behind a proxy", "Caddy", findCaddy());

/** The shipped Caddyfile, but on loopback and with a certificate of the test's own. */
function startCaddy(host: string, serverUrl: string, { cert, key }) {
  const site = readFileSync(new URL("../../deploy/Caddyfile", import.meta.url), "utf8")
    .replace("dishes.example {", `https://${host} {\nbind 127.0.0.1\ntls ${cert} ${key}`)
    .replace("127.0.0.1:3000", new URL(serverUrl).host);
  const file = tempPath("Caddyfile");
  writeFileSync(file, `{\nadmin off\nauto_https off\nocsp_stapling off\n}\n${site}`);
  const caddy = spawn(findCaddy(), ["run", "--config", file], {
    env: { HOME: tempPath() },
    stdio: "ignore",
  });
  onTestFinished(() => void caddy.kill("SIGKILL"));
}

it.runIf(hasCaddy && hasOpenssl)("serves a 25 MB upload and live events over https", async () => {
  const host = `localhost:${await freePort()}`;
  const site = await createSite(undefined, { PUBLIC_URL: `https://${host}`, TRUSTED_PROXIES: "1" });
  const server = await site.start();
  const { id, token } = await signUp(server.url);
  const certificate = certificateIn(tempPath(), { extensions: ["subjectAltName=DNS:localhost"] });
  startCaddy(host, server.url, certificate);
  const tls = { ca: readFileSync(certificate.cert), family: 4 };

  async function send(url: string, { body, ...options } = {}) {
    const [response] = await once(request(url, { ...tls, ...options }).end(body), "response");
    return response;
  }
  await vi.waitFor(async () => (await send(`https://${host}/health`)).resume(), 30_000);

  const form = new FormData();
  form.set("file", new Blob([Buffer.concat([await picture()], 25 * 1024 * 1024)]), "photo.jpg");
  const encoded = new Response(form);
  const uploaded = await send(`https://${host}/media`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, ...Object.fromEntries(encoded.headers) },
    body: Buffer.from(await encoded.arrayBuffer()),
  });
  const photo = await send((await json(uploaded)).url);
  expect([photo.resume().statusCode, photo.headers["content-type"]]).toEqual([200, "image/webp"]);

  const socket = new WebSocket(`wss://${host}/events`, tls);
  const events: string[] = [];
  socket.on("message", (data) => events.push(JSON.parse(String(data)).type));
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await once(socket, "message");
  await site.succeed("moderator", "add", id);
  await vi.waitFor(() => expect(events).toEqual(expect.arrayContaining(["ready", "refresh"])));
  socket.close();
});
