/** The SQLSTATE or system code of an error, which Drizzle wraps in one of its own. */
export function errorCodeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return "code" in error && typeof error.code === "string" ? error.code : errorCodeOf(error.cause);
}

export function isDeadlock(error: unknown): boolean {
  return errorCodeOf(error) === "40P01";
}

/** A unique or foreign key refused a write, which after the services' own checks means a lost race. */
export function isLostRace(error: unknown): boolean {
  return ["23503", "23505"].includes(errorCodeOf(error) ?? "");
}

export function isDatabaseDown(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(errorCodeOf(error) ?? "") ||
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded)/.test(
      error.message,
    ) ||
    isDatabaseDown(error.cause)
  );
}
