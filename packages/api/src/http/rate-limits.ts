import { onlyRow } from "@dish/api/db/rows";
import { rateWindows } from "@dish/api/db/schema/requests";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import type { Endpoint, RateLimit } from "@dish/domain/http/endpoint";
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import type { HttpBindings } from "@hono/node-server";
import { sql } from "drizzle-orm";
import type { Context as HonoContext } from "hono";

const WINDOW_MS: Record<RateLimit["per"], number> = {
  minute: MINUTE_MS,
  hour: HOUR_MS,
  day: DAY_MS,
};

const sharedLimits = {
  uploads: { allowed: 200, per: "hour" },
  writes: { allowed: 120, per: "minute" },
  signIns: { allowed: 300, per: "minute" },
  costlyReads: { allowed: 60, per: "minute" },
  // Refused ones count: each answer tells a little of the invitee, and cancelling refunds the rest.
  paidInvitations: { allowed: 20, per: "day" },
} satisfies Record<string, RateLimit>;

async function consume(
  { db, now }: Context,
  key: string,
  { allowed, per }: RateLimit,
): Promise<void> {
  const ended = sql`${rateWindows.endsAt} <= ${now.toISOString()}`;
  const { used, endsAt } = onlyRow(
    await db
      .insert(rateWindows)
      .values({ key, used: 1, endsAt: addMs(now, WINDOW_MS[per]) })
      .onConflictDoUpdate({
        target: rateWindows.key,
        set: {
          used: sql`case when ${ended} then 1 else ${rateWindows.used} + 1 end`,
          endsAt: sql`case when ${ended} then excluded.ends_at else ${rateWindows.endsAt} end`,
        },
      })
      .returning({
        used: rateWindows.used,
        endsAt: rateWindows.endsAt,
        // A count is not worth waiting for the disk.
        durable: sql`set_config('synchronous_commit', 'off', true)`,
      }),
  );
  if (used <= allowed) return;
  const retryAfterSeconds = Math.ceil((endsAt.getTime() - now.getTime()) / 1000);
  throw new Problem("too_often", `Too many requests. Try again in ${retryAfterSeconds} s.`, {
    retryAfterSeconds,
  });
}

/** Only the entries that one's own proxies appended can be believed, and they are the last. */
function clientAddress(http: HonoContext, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 ? http.req.header("X-Forwarded-For")?.split(",") : undefined;
  const bindings: Partial<HttpBindings> | undefined = http.env;
  const address = forwarded?.at(-trustedProxies) ?? bindings?.incoming?.socket.remoteAddress ?? "";
  return address.trim().slice(0, 64);
}

/** Whom a limit counts against. */
export function callerOf(context: Context, http: HonoContext, userId: string | undefined): string {
  return userId ?? clientAddress(http, context.platform.site.trustedProxies);
}

function sharedLimitOf(endpoint: Endpoint): keyof typeof sharedLimits | undefined {
  if (endpoint.costly) return "costlyReads";
  if (endpoint.method === "get" || endpoint.access === "moderator") return undefined;
  if (endpoint.access === "public") return "signIns";
  return endpoint.upload ? "uploads" : "writes";
}

/** Call outside a transaction, which a refusal would roll back. */
export function countAgainst(
  context: Context,
  limit: keyof typeof sharedLimits,
  caller: string,
): Promise<void> {
  return consume(context, `${limit} ${caller}`, sharedLimits[limit]);
}

export async function enforceRateLimits(
  context: Context,
  endpoint: Endpoint,
  caller: string,
): Promise<void> {
  const { method, path, limit } = endpoint;
  const shared = sharedLimitOf(endpoint);
  if (shared) await countAgainst(context, shared, caller);
  if (limit) await consume(context, `${method} ${path} ${caller}`, limit);
}
