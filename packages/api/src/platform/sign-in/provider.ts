import type { JWTVerifyGetKey } from "jose";

export interface IdentityProvider {
  name: string;
  issuer: string;
  clientIds: string[];
  /** With either of these, the server takes the redirect and exchanges the code itself. */
  clientSecret?: string;
  appleKey?: { teamId: string; keyId: string; file: string };
  /** For a provider in this process. Otherwise the keys are found through discovery. */
  keys?: JWTVerifyGetKey;
}

export const GOOGLE_ISSUER = "https://accounts.google.com";

export const SHARED_SECRET_REMEDY =
  "signs ID tokens with a shared secret (HS256), which an app cannot keep. Switch it to RS256 or ES256, or give it a clientSecret here";

export function isRelayed({ clientSecret, appleKey }: IdentityProvider): boolean {
  return Boolean(clientSecret ?? appleKey);
}
