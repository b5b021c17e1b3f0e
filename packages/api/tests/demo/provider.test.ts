import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createDemoProvider } from "@dish/api/demo/provider/index";
import { demoAuthSubject } from "@dish/api/demo/provider/subject";
import { afterAll, expect, test } from "vitest";
import { authorizationUrl, demoIdToken, pkcePair, visitProvider } from "../support/demo-sign-in";

const provider = createDemoProvider();
const server = createServer((request, response) => provider.handle(request, response));
await once(server.listen(0, "127.0.0.1"), "listening");
afterAll(() => void server.close());

const { port } = server.address() as AddressInfo;
const origin = `http://127.0.0.1:${port}`;
const redirect_uri = `${origin}/app/sign-in`;

test.each([
  [origin, "dishrating://sign-in"],
  [origin, `${origin}/app/sign-in`],
  [`http://localhost:${port}`, `http://localhost:${port}/signed-in`],
])("a made-up person is the same one at %s, returning to %s", async (at, redirect_uri) => {
  const { idToken, nonce } = await demoIdToken(at, "camille", { redirect_uri });
  expect(await provider.identity.verify(idToken)).toMatchObject({
    subject: demoAuthSubject("camille"),
    nonce,
  });
  const [listed] = provider.identity.providers(at);
  const discovery = await fetch(`${listed?.issuer}/.well-known/openid-configuration`);
  expect(await discovery.json()).toMatchObject({ issuer: listed?.issuer });
});

test("it remembers the last person, as real providers do, unless it is told to ask", async () => {
  const cookies = new Map<string, string>();
  await demoIdToken(origin, "camille", { cookies });
  const visit = (params) =>
    visitProvider(
      authorizationUrl(origin, { ...pkcePair().challenge, redirect_uri, ...params }),
      cookies,
    );
  expect((await visit({})).headers.get("Location")).toContain("code=");
  expect(await (await visit({ prompt: "login" })).text()).toContain("Username");
});

test("someone new gets a page that loads nothing from outside", async () => {
  const url = authorizationUrl(origin, { ...pkcePair().challenge, redirect_uri });
  const page = await (await visitProvider(url)).text();
  expect(page).toContain("Username");
  expect(page).not.toMatch(/https?:/);
});

test("a request without PKCE, or to an unknown address, gets no code", async () => {
  const plain = await visitProvider(authorizationUrl(origin, { redirect_uri, login_hint: "noor" }));
  expect(plain.headers.get("Location")).toContain("error=invalid_request");

  const elsewhere = { ...pkcePair().challenge, redirect_uri: `${origin}/elsewhere` };
  expect((await visitProvider(authorizationUrl(origin, elsewhere))).status).toBe(400);
});

test("a token from another run of the demo is refused", async () => {
  const { idToken } = await demoIdToken(origin, "camille");
  await expect(createDemoProvider().identity.verify(idToken)).rejects.toMatchObject({
    body: { code: "invalid_token" },
  });
});
