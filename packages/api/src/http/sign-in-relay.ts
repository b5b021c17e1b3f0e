import { RELAY_PATH } from "@dish/api/platform/identity";
import type { Platform } from "@dish/api/platform/platform";
import { Problem } from "@dish/api/problem";
import {
  CALLBACK_PATH,
  finishRelay,
  redeemRelayCode,
  relayedProvider,
  startRelay,
} from "@dish/api/services/auth/relay";
import { type Context, contextOf } from "@dish/api/services/core/context";
import { openSession } from "@dish/domain/auth/endpoints";
import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { createMiddleware } from "hono/factory";
import { callerOf, enforceRateLimits } from "./rate-limits";

const MAX_FORM_BYTES = 16_000;

/** OpenID Connect's own addresses, which speak forms and redirects and so are not in the contract. */
export function signInRelay(platform: Platform): Hono {
  const admit = createMiddleware<{ Variables: { context: Context } }>(async (http, next) => {
    const context = contextOf(platform, platform.site.publicUrl ?? new URL(http.req.url).origin);
    await enforceRateLimits(context, openSession, callerOf(context, http, undefined));
    http.set("context", context);
    http.header("Cache-Control", "no-store");
    await next();
  });
  const smallForm = bodyLimit({
    maxSize: MAX_FORM_BYTES,
    onError: () => {
      throw new Problem("too_large", "This is larger than any sign-in.");
    },
  });
  const relay = new Hono();

  relay.get(`${RELAY_PATH}/:id/.well-known/openid-configuration`, admit, (http) => {
    const { context } = http.var;
    relayedProvider(context, http.req.param("id"));
    const issuer = `${context.origin}${RELAY_PATH}/${http.req.param("id")}`;
    return http.json({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      response_types_supported: ["code"],
      code_challenge_methods_supported: ["S256"],
    });
  });

  relay.get(`${RELAY_PATH}/:id/authorize`, admit, async (http) =>
    http.redirect(await startRelay(http.var.context, http.req.param("id"), http.req.query())),
  );

  relay.on(["GET", "POST"], CALLBACK_PATH, admit, smallForm, async (http) => {
    const answer =
      http.req.method === "POST" ? await http.req.text() : new URL(http.req.url).search;
    return http.redirect(await finishRelay(http.var.context, new URLSearchParams(answer)), 303);
  });

  relay.post(`${RELAY_PATH}/:id/token`, admit, smallForm, async (http) => {
    const form = new URLSearchParams(await http.req.text());
    const ticket = await redeemRelayCode(http.var.context, form);
    if (!ticket) return http.json({ error: "invalid_grant" }, 400);
    return http.json({ id_token: ticket, access_token: "unused", token_type: "Bearer" });
  });

  return relay;
}
