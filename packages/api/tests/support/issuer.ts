import { randomUUID } from "node:crypto";
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from "jose";

/** An OpenID provider's signing side, with keys made for the test run. */
export async function createIssuer(issuer = "https://issuer.test") {
  const { privateKey, publicKey } = await generateKeyPair("ES256");
  const jwks = { keys: [{ ...(await exportJWK(publicKey)), alg: "ES256" }] };
  return {
    jwks,
    provider: { name: "Test", issuer, clientIds: ["test-app"], keys: createLocalJWKSet(jwks) },
    idToken: (claims: Record<string, unknown> = {}) =>
      new SignJWT({
        iss: issuer,
        aud: "test-app",
        sub: randomUUID(),
        jti: randomUUID(),
        exp: Math.floor(Date.now() / 1000) + 600,
        ...claims,
      })
        .setProtectedHeader({ alg: "ES256" })
        .sign(privateKey),
  };
}
