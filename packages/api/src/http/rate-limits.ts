import { onlyRow } from "@dish/api/db/rows";
import { rateWindows } from "@dish/api/db/schema/requests";
import { Problem } from "@dish/api/problem";
import type { Context } from "@dish/api/services/core/context";
import type { Endpoint } from "@dish/domain/http/endpoint";
import { addMs, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import type { HttpBindings } from "@hono/node-server";
import { sql } from "drizzle-orm";
import type { Context as HonoContext } from "hono";

const limits = {
  uploads: { allowed: 200, windowMs: HOUR_MS },
  writes: { allowed: 120, windowMs: MINUTE_MS },
  signIns: { allowed: 300, windowMs: MINUTE_MS },
};

async function consume(
  { db, now }: Context,
  limit: keyof typeof limits,
  who: string,
): Promise<void> {
  const { allowed, windowMs } = limits[limit];
  const ended = sql`${rateWindows.endsAt} <= ${now.toISOString()}`;
  const { used, endsAt } = onlyRow(
    await db
      .insert(rateWindows)
      .values({ key: `${limit} ${who}`, used: 1, endsAt: addMs(now, windowMs) })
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

export async function enforceRateLimit(
  context: Context,
  http: HonoContext,
  endpoint: Endpoint,
  userId: string | undefined,
): Promise<void> {
  if (endpoint.method === "get" || endpoint.access === "moderator") return;
  if (userId) return consume(context, endpoint.upload ? "uploads" : "writes", userId);
  return consume(context, "signIns", clientAddress(http, context.platform.site.trustedProxies));
}
