import * as openId from "openid-client";
import { clientSecretOf } from "./client-secret";
import { discoveryUrlOf, PROVIDER_TIMEOUT_MS } from "./discovery";
import { GOOGLE_ISSUER, type IdentityProvider } from "./provider";

/** What ties a provider's answer to the request that asked for it. */
export interface UpstreamChecks {
  nonce: string;
  verifier: string;
}

interface UpstreamRequest extends UpstreamChecks {
  callbackUrl: string;
  state: string;
  language: string | undefined;
}

/** Made for each use, since Apple's secret is short-lived and sign-ins are few. */
async function clientOf(provider: IdentityProvider): Promise<openId.Configuration> {
  const secret = await clientSecretOf(provider);
  const authenticate: openId.ClientAuth = (server, ...rest) => {
    const takesPost = server.token_endpoint_auth_methods_supported?.includes("client_secret_post");
    return (takesPost ? openId.ClientSecretPost : openId.ClientSecretBasic)(secret)(
      server,
      ...rest,
    );
  };
  const url = new URL(discoveryUrlOf(provider.issuer));
  return openId.discovery(url, provider.clientIds[0] ?? "", undefined, authenticate, {
    timeout: PROVIDER_TIMEOUT_MS / 1000,
    // The settings allow plain http on loopback only.
    execute: url.protocol === "http:" ? [openId.allowInsecureRequests] : [],
  });
}

/** Each has the person say who they are, even if the provider remembers someone. */
function habitsOf({ issuer, appleKey }: IdentityProvider): Record<string, string> {
  if (appleKey) return { response_mode: "form_post" };
  return { prompt: issuer === GOOGLE_ISSUER ? "select_account" : "login" };
}

export async function upstreamSignInUrl(
  provider: IdentityProvider,
  { callbackUrl, state, nonce, verifier, language }: UpstreamRequest,
): Promise<URL> {
  const client = await clientOf(provider);
  return openId.buildAuthorizationUrl(client, {
    redirect_uri: callbackUrl,
    scope: "openid",
    state,
    nonce,
    ...habitsOf(provider),
    ...(language && !provider.appleKey && { ui_locales: language }),
    ...(client.serverMetadata().supportsPKCE() && {
      code_challenge: await openId.calculatePKCECodeChallenge(verifier),
      code_challenge_method: "S256",
    }),
  });
}

/** `answer` is the callback's address, with the provider's answer as its query. */
export async function exchangeUpstreamCode(
  provider: IdentityProvider,
  answer: URL,
  { nonce, verifier }: UpstreamChecks,
): Promise<{ subject: string; refreshToken: string | undefined }> {
  const client = await clientOf(provider);
  const tokens = await openId.authorizationCodeGrant(client, answer, {
    expectedNonce: nonce,
    expectedState: answer.searchParams.get("state") ?? "",
    pkceCodeVerifier: client.serverMetadata().supportsPKCE() ? verifier : undefined,
  });
  const claims = tokens.claims();
  if (!claims) throw new Error("The provider sent no ID token");
  return {
    subject: `${claims.iss} ${claims.sub}`,
    // Only Apple asks to be told when an account closes.
    refreshToken: provider.appleKey && tokens.refresh_token,
  };
}

export async function revokeUpstream(
  provider: IdentityProvider,
  refreshToken: string,
): Promise<void> {
  const hint = { token_type_hint: "refresh_token" };
  await openId.tokenRevocation(await clientOf(provider), refreshToken, hint);
}
