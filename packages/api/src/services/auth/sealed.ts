import type { Context } from "@dish/api/services/core/context";
import { keyedHashOf, randomToken } from "@dish/api/services/core/secrets";
import { EncryptJWT, type JWTPayload, jwtDecrypt } from "jose";

/** Each has its own key, so that what was sealed as one is useless as another. */
type Purpose = "request" | "code" | "ticket" | "grant";

export type Unsealed<Content> = Content & { jti: string; exp: number };

function keyFor({ platform }: Context, purpose: Purpose): Uint8Array {
  return Buffer.from(keyedHashOf(platform.secret, "sign-in", purpose), "base64url");
}

/** Only servers with this `SECRET` can read or make one, so a sign-in under way needs no row. */
export function seal(
  context: Context,
  purpose: Purpose,
  content: object,
  lifetime?: string,
): Promise<string> {
  const token = new EncryptJWT({ ...content } as JWTPayload)
    .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
    .setJti(randomToken());
  return (lifetime ? token.setExpirationTime(lifetime) : token).encrypt(keyFor(context, purpose));
}

/** Undefined if it is not ours, or has expired. */
export function unseal<Content>(
  context: Context,
  purpose: Purpose,
  token: string,
): Promise<Unsealed<Content> | undefined> {
  return jwtDecrypt<Unsealed<Content>>(token, keyFor(context, purpose)).then(
    ({ payload }) => payload,
    () => undefined,
  );
}
