import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createIssuer } from "@dish/api/tests/support/issuer";
import { serve } from "@hono/node-server";
import { Hono } from "hono";
import { afterAll } from "vitest";

/** A provider for confidential clients, with the rules that Apple and Google publish. */
export async function startStandIn({ isClient, discovery = {} }) {
  const app = new Hono();
  const server = serve({ fetch: app.fetch, port: 0, hostname: "127.0.0.1" });
  await once(server, "listening");
  afterAll(() => void server.close());
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const keys = await createIssuer(issuer);
  const codes = new Map();
  const standIn = { issuer, discovery, revoked: [], isDown: false, signIn };

  /** What the provider sends to the redirect address once `sub` has signed in at `url`. */
  function signIn(url, sub) {
    const asked = Object.fromEntries(new URL(url).searchParams);
    if (!asked.redirect_uri.startsWith("https://")) throw new Error("The redirect must be https");
    const code = randomUUID();
    codes.set(code, { ...asked, sub });
    return { code, state: asked.state };
  }

  app.use((http, next) => (standIn.isDown ? http.text("Down", 502) : next()));
  app.get("/.well-known/openid-configuration", (http) =>
    http.json({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      revocation_endpoint: `${issuer}/revoke`,
      jwks_uri: `${issuer}/keys`,
      token_endpoint_auth_methods_supported: ["client_secret_post"],
      id_token_signing_alg_values_supported: ["ES256"],
      ...standIn.discovery,
    }),
  );
  app.get("/keys", (http) => http.json(keys.jwks));
  app.post("*", async (http, next) =>
    (await isClient(await http.req.parseBody(), issuer))
      ? next()
      : http.json({ error: "invalid_client" }, 400),
  );
  app.post("/token", async (http) => {
    const { code, code_verifier, redirect_uri, client_id: aud } = await http.req.parseBody();
    const asked = codes.get(code);
    codes.delete(code);
    const challenge =
      code_verifier && createHash("sha256").update(code_verifier).digest("base64url");
    if (asked?.redirect_uri !== redirect_uri || asked.code_challenge !== challenge) {
      return http.json({ error: "invalid_grant" }, 400);
    }
    const { sub, nonce } = asked;
    const id_token = await keys.idToken({ aud, sub, nonce, iat: Math.floor(Date.now() / 1000) });
    const tokens = { id_token, access_token: "access", refresh_token: `refresh of ${sub}` };
    return http.json({ ...tokens, token_type: "Bearer" });
  });
  app.post("/revoke", async (http) => {
    standIn.revoked.push((await http.req.parseBody()).token);
    return http.body(null, 200);
  });
  return standIn;
}
