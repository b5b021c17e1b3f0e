import { Problem } from "@dish/api/problem";
import { type TakeTurn, turns } from "@dish/api/turns";
import type { Endpoint } from "@dish/domain/http/endpoint";
import type { Context as HonoContext } from "hono";
import { declaredBytes, MAX_UPLOAD_BYTES } from "./read-upload";

const MB = 1024 * 1024;

/**
 * A turn lasts as long as its sender takes, and holds the whole file. By size, so that the app's own
 * photos never wait behind a camera's originals. One too large for all is refused unread, at once.
 */
const uploadQueues = [
  { upTo: 2 * MB, takeTurn: turns({ atOnce: 32, each: 2 }) },
  { upTo: 8 * MB, takeTurn: turns({ atOnce: 6 }) },
  { upTo: MAX_UPLOAD_BYTES, takeTurn: turns({ atOnce: 3 }) },
];
const costlyReads = turns({ atOnce: 2 });

function queueFor(http: HonoContext, { upload, costly }: Endpoint): TakeTurn | undefined {
  if (!upload) return costly && costlyReads;
  return uploadQueues.find(({ upTo }) => declaredBytes(http) <= upTo)?.takeTurn;
}

/** Read the body inside `work`: until then it stays with its sender, and takes no memory here. */
export function inTurn<Result>(
  http: HonoContext,
  endpoint: Endpoint,
  caller: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const takeTurn = queueFor(http, endpoint);
  if (!takeTurn) return work();
  const { signal } = http.req.raw;
  return takeTurn(caller, async () => {
    if (signal.aborted) throw new Problem("invalid", "The request was cut off.");
    return work();
  });
}
