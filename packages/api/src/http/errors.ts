import { isDatabaseDown, isDeadlock, isLostRace } from "@dish/api/db/errors";
import { Problem } from "@dish/api/problem";
import type { ErrorHandler } from "hono";
import type { Logger } from "pino";

export function problemResponse({ body, retryAfterSeconds }: Problem): Response {
  const headers = new Headers({
    "Content-Type": "application/problem+json",
    "Cache-Control": "no-store",
  });
  if (retryAfterSeconds !== undefined) headers.set("Retry-After", String(retryAfterSeconds));
  return new Response(JSON.stringify(body), { status: body.status, headers });
}

function asProblem(cause: Error): Problem {
  if (cause instanceof Problem) return cause;
  if (isDatabaseDown(cause)) {
    return new Problem("unavailable", "The database is not answering.", {
      cause,
      retryAfterSeconds: 2,
    });
  }
  if (isDeadlock(cause) || isLostRace(cause)) {
    return new Problem("conflict", "Something changed meanwhile. Try again.", { cause });
  }
  return new Problem("internal", "Something went wrong on the server.", { cause });
}

export function answerErrors(logger: Logger): ErrorHandler {
  return (error) => {
    const problem = asProblem(error);
    if (problem.cause) logger.error({ err: problem.cause }, problem.body.code);
    return problemResponse(problem);
  };
}
