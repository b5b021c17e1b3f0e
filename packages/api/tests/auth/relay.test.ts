import { generateKeyPairSync } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { providerGrants } from "@dish/api/db/schema/sessions";
import { openIdIdentity } from "@dish/api/platform/identity";
import { createLogger } from "@dish/api/platform/logger";
import { checkProviders } from "@dish/api/platform/sign-in/check";
import { HOUR_MS } from "@dish/domain/time/durations";
import { jwtVerify, SignJWT } from "jose";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import { createClient } from "../support/client";
import { pkcePair } from "../support/demo-sign-in";
import { createIssuer } from "../support/issuer";
import { startTestServer } from "../support/server";
import { startStandIn } from "./stand-in-provider";

const PUBLIC_URL = "https://dishes.test";
const redirect_uri = "dishrating://sign-in";
const adult = { birthDate: "1990-05-17", displayName: "Sam" };

const folder = await mkdtemp(path.join(tmpdir(), "dish-key-"));
afterAll(() => rm(folder, { recursive: true }));
const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
const appleKey = { teamId: "TEAM123456", keyId: "KEY1", file: path.join(folder, "key.p8") };
await writeFile(appleKey.file, privateKey.export({ type: "pkcs8", format: "pem" }));

const apple = await startStandIn({
  async isClient({ client_id: subject, client_secret }, audience) {
    const expected = { issuer: appleKey.teamId, subject, audience, requiredClaims: ["iat", "exp"] };
    const { protectedHeader } = await jwtVerify(client_secret, publicKey, expected);
    return protectedHeader.kid === appleKey.keyId;
  },
});
const google = await startStandIn({
  isClient: ({ client_secret }) => client_secret === "hush",
  discovery: { code_challenge_methods_supported: ["S256"] },
});

const server = await startTestServer({ logger: createLogger("silent") });
server.platform.site.publicUrl = PUBLIC_URL;
server.platform.identity = openIdIdentity([
  { name: "Apple", issuer: apple.issuer, clientIds: ["web"], appleKey },
  { name: "Google", issuer: google.issuer, clientIds: ["web"], clientSecret: "hush" },
  { name: "Mistyped", issuer: google.issuer, clientIds: ["other"], clientSecret: "wrong" },
]);
const { providers } = await server.nobody.ok("GET", "/server-info");

const send = (url, form) =>
  fetch(url.replace(PUBLIC_URL, server.url), {
    redirect: "manual",
    ...(form && { method: "POST", body: new URLSearchParams(form) }),
  });
const queryOf = (answer) =>
  Object.fromEntries(new URL(answer.headers.get("Location")).searchParams);

/** As the app does it. */
async function start(name, changes = {}) {
  const { issuer } = providers.find((provider) => provider.name === name);
  const addresses = await (await send(`${issuer}/.well-known/openid-configuration`)).json();
  const { verifier, challenge } = pkcePair();
  const asked = { ...challenge, redirect_uri, state: "mine", nonce: "once", ...changes };
  const answer = await send(`${addresses.authorization_endpoint}?${new URLSearchParams(asked)}`);
  const redeem = async (code, code_verifier = verifier) =>
    (await send(addresses.token_endpoint, { code, code_verifier, redirect_uri })).json();
  return { answer, redeem };
}

async function comeBack(name, sub) {
  const { answer, redeem } = await start(name);
  const given = (name === "Apple" ? apple : google).signIn(answer.headers.get("Location"), sub);
  const { redirect_uri: callback, response_mode } = queryOf(answer);
  const back = await (response_mode === "form_post"
    ? send(callback, given)
    : send(`${callback}?${new URLSearchParams(given)}`));
  return { asked: queryOf(answer), back, redeem };
}

async function signIn(name, sub) {
  const { back, redeem } = await comeBack(name, sub);
  const { id_token: idToken } = await redeem(queryOf(back).code);
  return server.nobody.ok("POST", "/auth/session", { idToken, nonce: "once", signUp: adult });
}

describe("a provider with a secret", () => {
  test.each([
    ["Apple", { response_mode: "form_post" }],
    ["Google", { prompt: "login", code_challenge_method: "S256" }],
  ])("signs someone up and in again, by the rules of %s", async (name, rules) => {
    const { asked, back, redeem } = await comeBack(name, "42");
    expect(asked).toMatchObject({ ...rules, redirect_uri: `${PUBLIC_URL}/auth/callback` });
    expect(back.headers.get("Location")).toMatch(/^dishrating:\/\/sign-in\?code=.+&state=mine$/);
    const proof = { idToken: (await redeem(queryOf(back).code)).id_token, nonce: "once" };

    expect((await server.nobody.post("/auth/session", proof)).body.code).toBe("no_account");
    const { user } = await server.nobody.ok("POST", "/auth/session", { ...proof, signUp: adult });
    expect((await server.nobody.post("/auth/session", proof)).status).toBe(401);
    expect((await signIn(name, "42")).user.id).toBe(user.id);
    expect(JSON.stringify(providers)).not.toMatch(/hush|KEY1/);
  });

  test("gives a code that is good once, only with its verifier, and opens nothing itself", async () => {
    const { back, redeem } = await comeBack("Google", "7");
    const { code } = queryOf(back);
    const direct = { idToken: code, nonce: "once", signUp: adult };
    expect((await server.nobody.post("/auth/session", direct)).status).toBe(401);
    expect(await redeem(code, pkcePair().verifier)).toEqual({ error: "invalid_grant" });
    expect(await redeem(code)).toHaveProperty("id_token");
    expect(await redeem(code)).toEqual({ error: "invalid_grant" });
  });

  test.each([{ redirect_uri: "https://elsewhere.test/" }, { code_challenge_method: "plain" }])(
    "refuses %o without redirecting",
    async (changes) => expect((await start("Google", changes)).answer.status).toBe(400),
  );

  test("refuses a code that was given to another sign-in", async () => {
    const [theirs, mine] = [await start("Apple"), await start("Apple")];
    const { code } = apple.signIn(theirs.answer.headers.get("Location"), "victim");
    const callback = `${PUBLIC_URL}/auth/callback`;
    const back = await send(callback, { code, state: queryOf(mine.answer).state });
    expect(queryOf(back)).toEqual({ error: "temporarily_unavailable", state: "mine" });
    expect((await send(callback, { code, state: "made-up" })).status).toBe(400);
  });

  test("brings the person back to the app if they turn back, or if it fails", async () => {
    const { state } = queryOf((await start("Apple")).answer);
    const cancelled = { state, error: "user_cancelled_authorize" };
    expect(queryOf(await send(`${PUBLIC_URL}/auth/callback`, cancelled)).error).toBe(
      "access_denied",
    );
    expect(queryOf((await comeBack("Mistyped", "1")).back).error).toBe("temporarily_unavailable");
  });

  test("is told by Apple's rules that an account closed, even if it is down at first", async () => {
    const { token } = await signIn("Apple", "leaver");
    const grants = () => server.db.select().from(providerGrants);
    const before = await grants();
    expect(JSON.stringify(before)).not.toContain("refresh of");
    apple.isDown = true;
    await createClient(server.url, token).ok("DELETE", "/account");
    await server.sweep();
    apple.isDown = false;
    server.advance(HOUR_MS);
    await server.sweep();
    expect(apple.revoked).toEqual(["refresh of leaver"]);
    expect(await grants()).toHaveLength(before.length - 1);
  });
});

describe("the check at start", () => {
  const listed = { name: "ID", issuer: google.issuer, clientIds: ["web"] };

  test.each([
    [{}, {}, /^$/],
    [{}, { issuer: `${google.issuer}/` }, /final slash/],
    [{}, { issuer: "https://id.example" }, /calls itself https:\/\/id.example, so its tokens/],
    [{}, { id_token_signing_alg_values_supported: ["HS256"] }, /HS256.*RS256/],
    [{ appleKey: { ...appleKey, file: folder } }, {}, /appleKey that cannot be read/],
    [{ issuer: `${google.issuer}/gone` }, {}, /did not answer.*404/],
  ])("of %o, which says %o, logs %s", async (settings, says, expected) => {
    const { discovery } = google;
    onTestFinished(() => void Object.assign(google, { discovery }));
    google.discovery = says;
    const lines = [];
    await checkProviders([{ ...listed, ...settings }], { warn: (line) => lines.push(line) });
    expect(lines.join()).toMatch(expected);
  });

  test("is not needed for a final slash, and a refusal names a shared secret", async () => {
    const slashed = await createIssuer("https://id.test/");
    const identity = openIdIdentity([{ ...slashed.provider, issuer: "https://id.test" }]);
    expect((await identity.verify(await slashed.idToken({ sub: "1" }))).subject).toBe(
      "https://id.test/ 1",
    );
    const shared = new SignJWT({ iss: "https://id.test" }).setProtectedHeader({ alg: "HS256" });
    await expect(identity.verify(await shared.sign(new Uint8Array(32)))).rejects.toMatchObject({
      body: { code: "invalid_token", detail: expect.stringContaining("HS256") },
    });
  });
});
