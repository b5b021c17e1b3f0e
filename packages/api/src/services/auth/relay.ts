// To the app, a provider with a secret looks like any other: the server plays its public side.
import type { VerifiedIdentity } from "@dish/api/platform/identity";
import type { IdentityProvider } from "@dish/api/platform/sign-in/provider";
import type { UpstreamChecks } from "@dish/api/platform/sign-in/upstream";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import { hashOf, randomToken } from "@dish/api/services/core/secrets";
import { redirectUrisAt } from "@dish/domain/auth/redirects";
import { z } from "zod";
import { seal, type Unsealed, unseal } from "./sealed";
import { spendToken } from "./spend-token";

export const CALLBACK_PATH = "/auth/callback";

const TURNED_BACK = ["access_denied", "user_cancelled_authorize"];

const appRequestSchema = z.object({
  redirect_uri: z.string(),
  code_challenge: z.string().length(43),
  code_challenge_method: z.literal("S256"),
  state: z.string().max(256).default(""),
  nonce: z.string().max(256).optional(),
  ui_locales: z.string().max(35).optional(),
});

type AppRequest = z.output<typeof appRequestSchema>;
type Ticket = Pick<VerifiedIdentity, "subject" | "nonce" | "grant">;
type SealedRequest = { relayId: string; app: AppRequest; checks: UpstreamChecks };
type SealedCode = { app: AppRequest; ticket: Ticket };

// Most servers have no such provider, and need not load the library.
const upstream = () => import("@dish/api/platform/sign-in/upstream");

export function relayedProvider({ platform }: Context, relayId: string): IdentityProvider {
  const provider = platform.identity.relayed(relayId);
  if (!provider) throw new Problem("not_found", "No sign-in provider has this address.");
  return provider;
}

function backToApp({ redirect_uri, state }: AppRequest, answer: Record<string, string>): string {
  return `${redirect_uri}?${new URLSearchParams({ ...answer, state })}`;
}

function failure(context: Context, provider: IdentityProvider, app: AppRequest, err: unknown) {
  // The library's error can hold the provider's whole answer, tokens included.
  const { message, error: code } = err as { message: string; error?: string };
  context.platform.logger.error({ code }, `Signing in with "${provider.name}" failed: ${message}`);
  return backToApp(app, { error: "temporarily_unavailable" });
}

/** Where to send the browser. */
export async function startRelay(
  context: Context,
  relayId: string,
  query: unknown,
): Promise<string> {
  const provider = relayedProvider(context, relayId);
  const { data: app } = appRequestSchema.safeParse(query);
  if (!app || !redirectUrisAt(context.origin).includes(app.redirect_uri)) {
    throw new Problem(
      "invalid",
      "Send one of the apps' redirect addresses, and an S256 challenge.",
    );
  }
  const checks = { nonce: randomToken(), verifier: randomToken(32) };
  const state = await seal(context, "request", { relayId, app, checks }, "15m");
  const request = { ...checks, state, callbackUrl: context.origin + CALLBACK_PATH };
  return (await upstream())
    .upstreamSignInUrl(provider, { ...request, language: app.ui_locales })
    .then(String, (error: unknown) => failure(context, provider, app, error));
}

/** Takes the provider's answer, and gives where to send the browser. */
export async function finishRelay(context: Context, answer: URLSearchParams): Promise<string> {
  const request = await unseal<SealedRequest>(context, "request", answer.get("state") ?? "");
  if (!request) throw new Problem("invalid", "This sign-in has expired. Start again from the app.");
  const { relayId, app, checks } = request;
  if (TURNED_BACK.includes(answer.get("error") ?? "")) {
    return backToApp(app, { error: "access_denied" });
  }
  const provider = relayedProvider(context, relayId);
  try {
    const url = new URL(`${context.origin}${CALLBACK_PATH}?${answer}`);
    const { exchangeUpstreamCode } = await upstream();
    const { subject, refreshToken } = await exchangeUpstreamCode(provider, url, checks);
    const ticket = { subject, nonce: app.nonce, grant: refreshToken && { relayId, refreshToken } };
    return backToApp(app, { code: await seal(context, "code", { app, ticket }, "2m") });
  } catch (error) {
    return failure(context, provider, app, error);
  }
}

const spendable = ({ jti, exp }: Unsealed<unknown>) => ({
  tokenId: jti,
  expiresAt: new Date(exp * 1000),
});

/** What the app sends to `POST /auth/session`. A code gives it once, and only with its verifier. */
export async function redeemRelayCode(
  context: Context,
  form: URLSearchParams,
): Promise<string | undefined> {
  const code = await unseal<SealedCode>(context, "code", form.get("code") ?? "");
  const isTheirs =
    code?.app.code_challenge === hashOf(form.get("code_verifier") ?? "") &&
    code.app.redirect_uri === form.get("redirect_uri");
  if (!isTheirs || !(await spendToken(context, spendable(code)))) return undefined;
  // Long enough to fill in the sign-up form.
  return seal(context, "ticket", code.ticket, "30m");
}

/** Checks a provider's ID token, or the ticket that the relay gave in its place. */
export async function identify(context: Context, idToken: string): Promise<VerifiedIdentity> {
  const ticket = await unseal<Ticket>(context, "ticket", idToken);
  if (ticket) return { ...ticket, ...spendable(ticket) };
  return context.platform.identity.verify(idToken).catch((error: Problem) => {
    if (!error.cause) context.platform.logger.warn(error.body.detail);
    throw error;
  });
}
