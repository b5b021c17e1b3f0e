import { createHash, randomBytes } from "node:crypto";
import { DEMO_CLIENT_ID, demoIssuerAt } from "@dish/api/demo/provider/client";

/** Follows the provider's redirects as a browser would, and returns its last answer. */
export async function visitProvider(
  url: string,
  cookies = new Map<string, string>(),
): Promise<Response> {
  const response = await fetch(url, {
    redirect: "manual",
    headers: { Cookie: [...cookies].map((cookie) => cookie.join("=")).join("; ") },
  });
  for (const line of response.headers.getSetCookie()) {
    const [, name = "", value = ""] = /^([^=]+)=([^;]*)/.exec(line) ?? [];
    cookies.set(name, value);
  }
  const location = response.headers.get("Location");
  if (!location?.includes("/demo-provider/") || location.includes("code=")) return response;
  return visitProvider(new URL(location, url).href, cookies);
}

export function authorizationUrl(origin: string, params: Record<string, string>): string {
  const defaults = { client_id: DEMO_CLIENT_ID, response_type: "code", scope: "openid" };
  return `${demoIssuerAt(origin)}/auth?${new URLSearchParams({ ...defaults, ...params })}`;
}

export function pkcePair() {
  const verifier = randomBytes(32).toString("hex");
  const code_challenge = createHash("sha256").update(verifier).digest("base64url");
  return { verifier, challenge: { code_challenge, code_challenge_method: "S256" } };
}

/** The whole code flow against the demo's provider. */
export async function demoIdToken(
  origin: string,
  subject: string,
  { redirect_uri = "dishrating://sign-in", cookies = new Map<string, string>() } = {},
): Promise<{ idToken: string; nonce: string }> {
  const nonce = randomBytes(16).toString("hex");
  const { verifier, challenge } = pkcePair();
  const url = authorizationUrl(origin, { ...challenge, redirect_uri, nonce, login_hint: subject });
  const redirect = await visitProvider(url, cookies);
  const answer = await fetch(`${demoIssuerAt(origin)}/token`, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "authorization_code",
      client_id: DEMO_CLIENT_ID,
      code: new URL(redirect.headers.get("Location") ?? "").searchParams.get("code") ?? "",
      code_verifier: verifier,
      redirect_uri,
    }),
  });
  const { id_token } = (await answer.json()) as { id_token: string };
  return { idToken: id_token, nonce };
}
