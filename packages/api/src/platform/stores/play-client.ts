import { createPrivateKey } from "node:crypto";
import { Problem } from "@dish/api/problem";
import { SignJWT } from "jose";
import { z } from "zod";

const API_ORIGIN = "https://androidpublisher.googleapis.com";
const SCOPE = "https://www.googleapis.com/auth/androidpublisher";
const TIMEOUT_MS = 4000;
const RENEW_EARLY_MS = 60_000;
/** For a token that is malformed, unknown, or long expired. */
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The key file that Google gives for a service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const grantSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface PlayClientOptions {
  packageName: string;
  serviceAccount: z.output<typeof serviceAccountSchema>;
  apiOrigin?: string;
}

/** Reads under the app's `purchases/`. Null if there is no such purchase. */
export type ReadPurchases = <Shape>(
  path: string,
  schema: z.ZodType<Shape>,
) => Promise<Shape | null>;

async function bodyOf(response: Response): Promise<unknown> {
  if (response.ok) return response.json();
  throw new Error(`${new URL(response.url).host} answered ${response.status}`);
}

export function playClient({
  packageName,
  serviceAccount: { client_email, private_key, token_uri },
  apiOrigin = API_ORIGIN,
}: PlayClientOptions): ReadPurchases {
  let access: { token: string; until: number } | undefined;

  async function accessToken(): Promise<string> {
    if (access && access.until > Date.now()) return access.token;
    const assertion = await new SignJWT({ iss: client_email, aud: token_uri, scope: SCOPE })
      .setProtectedHeader({ alg: "RS256", typ: "JWT" })
      .setIssuedAt()
      .setExpirationTime("30m")
      .sign(private_key);
    const response = await fetch(token_uri, {
      method: "POST",
      body: new URLSearchParams({
        grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
        assertion,
      }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const grant = grantSchema.parse(await bodyOf(response));
    const until = Date.now() + grant.expires_in * 1000 - RENEW_EARLY_MS;
    access = { token: grant.access_token, until };
    return access.token;
  }

  return async (path, schema) => {
    try {
      const response = await fetch(
        `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
        {
          headers: { Authorization: `Bearer ${await accessToken()}` },
          signal: AbortSignal.timeout(TIMEOUT_MS),
        },
      );
      if (response.status === 401) access = undefined;
      return NO_SUCH_PURCHASE.includes(response.status)
        ? null
        : schema.parse(await bodyOf(response));
    } catch (cause) {
      throw new Problem("unavailable", "Google Play did not answer. Try again later.", {
        cause,
        retryAfterSeconds: 30,
      });
    }
  };
}
