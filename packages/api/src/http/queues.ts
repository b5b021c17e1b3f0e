import { Problem } from "@dish/api/problem";
import { type TakeTurn, turns } from "@dish/api/turns";
import type { Endpoint } from "@dish/domain/http/endpoint";
import type { Context as HonoContext } from "hono";
import { MAX_UPLOAD_BYTES } from "./read-upload";

/** The app's own photos are smaller, so they never wait behind a camera's originals. */
const LARGE_UPLOAD_BYTES = 2 * 1024 * 1024;

const smallUploads = turns({ atOnce: 32, each: 2 });
/** A turn lasts as long as its sender takes, and holds up to 25 MB. */
const largeUploads = turns({ atOnce: 6 });
const costlyReads = turns({ atOnce: 2 });

function queueFor(http: HonoContext, { upload, costly }: Endpoint): TakeTurn | undefined {
  if (!upload) return costly && costlyReads;
  const declared = Number(http.req.header("Content-Length"));
  // Refused unread, so it need not wait.
  if (declared > MAX_UPLOAD_BYTES) return undefined;
  return declared <= LARGE_UPLOAD_BYTES ? smallUploads : largeUploads;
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
