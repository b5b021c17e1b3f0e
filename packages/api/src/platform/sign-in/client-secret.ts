import { readFile } from "node:fs/promises";
import { importPKCS8, SignJWT } from "jose";
import type { IdentityProvider } from "./provider";

/** Apple's is a token that the operator's key signs. */
export async function clientSecretOf(provider: IdentityProvider): Promise<string> {
  const { issuer, clientIds, clientSecret = "", appleKey } = provider;
  if (!appleKey) return clientSecret;
  return new SignJWT({ iss: appleKey.teamId, sub: clientIds[0], aud: issuer })
    .setProtectedHeader({ alg: "ES256", kid: appleKey.keyId })
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(await importPKCS8(await readFile(appleKey.file, "utf8"), "ES256"));
}
