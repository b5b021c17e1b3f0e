import { randomKey } from "@dish/app/utils/random-key";
import { i18n } from "@lingui/core";
import { AuthRequest, type DiscoveryDocument, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { hash as sha256 } from "fast-sha256";
import { redirectUri } from "./redirect-uri";

/** Who the provider says the person is, for our server to check. */
export interface Proof {
  idToken: string;
  nonce: string;
  retryKey: string;
}

export interface Authorization {
  clientId: string;
  discovery: DiscoveryDocument;
  loginHint?: string;
}

/** The library's own hashing needs WebCrypto, which browsers keep from a LAN demo's plain HTTP. */
function challengeFor(verifier: string): string {
  const base64 = btoa(String.fromCharCode(...sha256(new TextEncoder().encode(verifier))));
  return base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "");
}

/** The code flow with PKCE and a nonce. Null if the person turns back. */
export async function authorize({
  clientId,
  discovery,
  loginHint,
}: Authorization): Promise<Proof | null> {
  const nonce = randomKey();
  const verifier = randomKey() + randomKey();
  const client = { clientId, redirectUri: redirectUri() };
  const request = new AuthRequest({
    ...client,
    scopes: ["openid"],
    // A provider that remembers the last person would otherwise sign the next one in as them.
    prompt: Prompt.Login,
    extraParams: { nonce, ui_locales: i18n.locale, ...(loginHint && { login_hint: loginHint }) },
  });
  request.codeVerifier = verifier;
  request.codeChallenge = challengeFor(verifier);

  const result = await request.promptAsync(discovery);
  if (result.type === "error" && result.params.error !== "access_denied") throw result.error;
  if (result.type !== "success") return null;

  const { idToken } = await exchangeCodeAsync(
    { ...client, code: result.params.code ?? "", extraParams: { code_verifier: verifier } },
    discovery,
  );
  if (!idToken) throw new Error("The provider sent no ID token");
  return { idToken, nonce, retryKey: randomKey() };
}
