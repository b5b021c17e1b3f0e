import { performance } from "node:perf_hooks";
import type { Context as HonoContext } from "hono";
import { compress } from "hono/compress";

const HEADERS = {
  "Content-Type": "application/json",
  "Cache-Control": "no-store",
  "X-Content-Type-Options": "nosniff",
};

/** A shorter answer fits one packet anyway. */
const COMPRESS_FROM_LENGTH = 1200;
const BUSY_FROM = 0.6;
const LOAD_WINDOW_MS = 250;

const compressAnswer = compress();
let windowStart = performance.eventLoopUtilization();
let wasBusy = false;

/** Compressing a map costs about as much as finding it, so a busy server leaves it out. */
function isBusy(): boolean {
  const { idle, active, utilization } = performance.eventLoopUtilization(windowStart);
  if (idle + active >= LOAD_WINDOW_MS) {
    wasBusy = utilization > BUSY_FROM;
    windowStart = performance.eventLoopUtilization();
  }
  return wasBusy;
}

/** The middleware is called only where it pays, since it takes any answer off Node's fast path. */
export async function jsonAnswer(
  http: HonoContext,
  answer: unknown,
  status: 200 | 201,
): Promise<Response> {
  const text = JSON.stringify(answer);
  const response = http.body(text, status, HEADERS);
  if (text.length < COMPRESS_FROM_LENGTH || !http.req.header("Accept-Encoding") || isBusy()) {
    return response;
  }
  http.res = response;
  await compressAnswer(http, async () => {});
  return http.res;
}
