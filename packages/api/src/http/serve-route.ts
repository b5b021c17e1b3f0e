import type { Platform } from "@dish/api/platform/platform";
import { contextOf } from "@dish/api/services/core/context";
import { inTransaction } from "@dish/api/services/core/transaction";
import { APP_VERSION_HEADER } from "@dish/domain/server/endpoints";
import type { Handler } from "hono";
import { admit, refuseOutdatedApp } from "./admit";
import { oncePerKey } from "./idempotency";
import { jsonAnswer } from "./json-answer";
import { inTurn } from "./queues";
import { callerOf, enforceRateLimits } from "./rate-limits";
import { readRequest } from "./read-request";
import { freeUpload } from "./read-upload";
import type { Route } from "./route";

export function serveRoute(platform: Platform, { endpoint, handle }: Route): Handler {
  return async (http) => {
    refuseOutdatedApp(http.req.header(APP_VERSION_HEADER), platform.site.minAppVersion);
    const base = contextOf(platform, platform.site.publicUrl ?? new URL(http.req.url).origin);
    const session = await admit(base, endpoint.access, http.req.header("Authorization"));
    const caller = callerOf(base, http, session?.viewer.id);
    await enforceRateLimits(base, endpoint, caller);

    async function respond(): Promise<unknown> {
      const request = await readRequest(http, endpoint);
      const context = Object.assign(base, session) as Parameters<typeof handle>[0];
      const key = endpoint.method === "post" && http.req.header("Idempotency-Key");
      const attempt = key &&
        session && { userId: session.viewer.id, path: http.req.path, key, request };
      try {
        return await handle(context, request, (write) =>
          inTransaction(context, (transaction) =>
            attempt
              ? oncePerKey(transaction, attempt, () => write(transaction))
              : write(transaction),
          ),
        );
      } finally {
        freeUpload(request.file);
      }
    }

    const answer = await inTurn(http, endpoint, caller, respond);
    if (!endpoint.response) return http.body(null, 204);
    return jsonAnswer(http, answer, endpoint.creates ? 201 : 200);
  };
}
