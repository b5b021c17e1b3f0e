import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

/** Picks what is safe: a driver's error also carries a query's values, or the connection's password. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return error;
  return {
    type: error.constructor.name,
    message: error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.message,
    code: "code" in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, "").match(/(?<=^ +)at .*/gm),
    cause: describeError(error.cause),
  };
}

/** Log a failure as `{ err }`, with a message of its own. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
