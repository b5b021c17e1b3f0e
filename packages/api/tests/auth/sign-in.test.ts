import { once } from "node:events";
import { createServer } from "node:http";
import { sessions } from "@dish/api/db/schema/sessions";
import { users } from "@dish/api/db/schema/users";
import { openIdIdentity } from "@dish/api/platform/identity";
import { DAY_MS } from "@dish/domain/time/durations";
import { describe, expect, onTestFinished, test } from "vitest";
import { createClient } from "../support/client";
import { createIssuer } from "../support/issuer";
import { startTestServer } from "../support/server";

const server = await startTestServer();
const { nobody, issuer } = server;
const adult = { birthDate: "1990-05-17", displayName: "Sam" };
const signUpWith = async (signUp, claims = {}) =>
  nobody.post("/auth/session", {
    idToken: await issuer.idToken(claims),
    signUp: { ...adult, ...signUp },
  });

describe("signing up", () => {
  test("asks a newcomer for the form, and takes the same token with it", async () => {
    const idToken = await issuer.idToken();
    const first = await nobody.post("/auth/session", { idToken });
    expect([first.status, first.body.code]).toEqual([404, "no_account"]);
    const { token, user } = await nobody.ok("POST", "/auth/session", { idToken, signUp: adult });
    expect(user).toMatchObject({ ...adult, usageStats: false, coins: 0, role: "user" });
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
  });

  test.each([
    ["17 by a day", { birthDate: "2009-01-08" }],
    [
      "17 in Los Angeles, where UTC is a day ahead",
      { birthDate: "2009-01-07", deviceDate: "2027-01-06" },
    ],
    ["17 with the phone's clock moved on", { birthDate: "2009-06-01", deviceDate: "2027-07-01" }],
  ])("refuses someone %s, and stores nothing", async (_who, signUp) => {
    server.setTime("2027-01-07T03:00:00Z");
    const before = await server.db.$count(users);
    const { status, body } = await signUpWith(signUp);
    expect([status, body.code]).toEqual([403, "under_18"]);
    expect(await server.db.$count(users)).toBe(before);
  });

  test.each(["A", "x".repeat(31), "www.sam.example", "sam.com", "@sam", "Sam 06 12 34 56 78"])(
    "refuses the display name %s",
    async (displayName) => {
      const { status, body } = await signUpWith({ displayName });
      expect([status, Object.keys(body.fields)]).toEqual([400, ["signUp.displayName"]]);
    },
  );

  test("never changes the birth date of an account that exists", async () => {
    const { subject, id } = await server.signUp();
    const { body } = await signUpWith({ birthDate: "1970-01-01" }, { sub: subject });
    expect(body.user).toMatchObject({ id, birthDate: "1990-05-17" });
  });
});

describe("an ID token", () => {
  test.each([
    ["for another app", { aud: "another-app" }],
    ["from an unknown issuer", { iss: "https://elsewhere.test" }],
    ["that has expired", { exp: Math.floor(Date.now() / 1000) - 600 }],
    ["with no expiry", { exp: undefined }],
    ["whose nonce was not sent", { nonce: "abc" }],
  ])("%s is refused", async (_which, claims) => {
    const { status, body } = await signUpWith({}, claims);
    expect([status, body.code]).toEqual([401, "invalid_token"]);
  });

  test("signed with another key, or not a token at all, is refused", async () => {
    for (const idToken of [await (await createIssuer()).idToken(), "not a token"]) {
      expect((await nobody.post("/auth/session", { idToken, signUp: adult })).status).toBe(401);
    }
  });

  test("opens one session", async () => {
    const body = { idToken: await issuer.idToken({ nonce: "abc" }), nonce: "abc", signUp: adult };
    const answers = await Promise.all([1, 2].map(() => nobody.post("/auth/session", body)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 401]);
  });

  test("may be sent again after a lost answer, by that device alone", async () => {
    const body = { idToken: await issuer.idToken(), retryKey: "a".repeat(32), signUp: adult };
    const lost = await nobody.ok("POST", "/auth/session", body);
    expect((await nobody.ok("POST", "/auth/session", body)).user.id).toBe(lost.user.id);
    for (const retryKey of ["b".repeat(32), undefined]) {
      expect((await nobody.post("/auth/session", { ...body, retryKey })).status).toBe(401);
    }
  });

  test("is checked against keys found by discovery, once the provider is up", async () => {
    let up = false;
    const provider = createServer((request, response) => {
      const document = request.url === "/keys" ? remote.jwks : { jwks_uri: `${origin}/keys` };
      response.writeHead(up ? 200 : 502).end(up ? JSON.stringify(document) : "Bad gateway");
    }).listen(0, "127.0.0.1");
    onTestFinished(() => void provider.close());
    await once(provider, "listening");
    const origin = `http://127.0.0.1:${provider.address().port}`;
    const remote = await createIssuer(origin);
    const identity = openIdIdentity([{ ...remote.provider, keys: undefined }]);
    const idToken = await remote.idToken({ sub: "42" });

    await expect(identity.verify(idToken)).rejects.toMatchObject({
      body: { code: "provider_unavailable" },
    });
    up = true;
    expect(await identity.verify(idToken)).toMatchObject({ subject: `${origin} 42` });
  });

  test("from Google names the same person under both spellings of the issuer", async () => {
    const google = await createIssuer("https://accounts.google.com");
    const idToken = await google.idToken({ sub: "7", iss: "accounts.google.com" });
    expect((await openIdIdentity([google.provider]).verify(idToken)).subject).toBe(
      "https://accounts.google.com 7",
    );
  });
});

describe("a session", () => {
  test("ends on signing out, with its socket, and leaves the person's others", async () => {
    const phone = await server.signUp();
    const laptop = await server.signUp({ subject: phone.subject });
    const live = await phone.listen();
    await phone.ok("DELETE", "/auth/session");
    expect(await live.closed).toBe(4401);
    expect([(await phone.get("/account")).status, (await laptop.get("/account")).status]).toEqual([
      401, 200,
    ]);
    expect((await createClient(server.url, "made-up").get("/account")).status).toBe(401);
  });

  test("ends after 60 idle days, counted from its last use", async () => {
    const [active, idle] = [await server.signUp(), await server.signUp()];
    server.advance(59 * DAY_MS);
    await active.ok("GET", "/account");
    server.advance(DAY_MS);
    expect([(await active.get("/account")).status, (await idle.get("/account")).status]).toEqual([
      200, 401,
    ]);
  });
});
