import { STATUS_CODES } from "node:http";
import { type ProblemBody, type ProblemCode, problemStatuses } from "@dish/domain/http/problems";

interface ProblemDetails {
  /** Field name to what is wrong with it. */
  fields?: Record<string, string>;
  /** Further members of the answer. */
  extra?: Record<string, unknown>;
  retryAfterSeconds?: number;
  /** Logged, never sent. */
  cause?: unknown;
}

/** A refusal that the caller is told about. Throwing one rolls the transaction back. */
export class Problem extends Error {
  readonly body: ProblemBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ProblemCode, detail: string, details: ProblemDetails = {}) {
    super(detail, { cause: details.cause });
    const status = problemStatuses[code];
    const title = STATUS_CODES[status] ?? code;
    this.body = { ...details.extra, title, status, code, detail, fields: details.fields };
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function fieldProblem(
  field: string,
  detail: string,
  code: ProblemCode = "invalid",
): Problem {
  return new Problem(code, detail, { fields: { [field]: detail } });
}

/** Hidden and absent things get the same answer. */
export function orNotFound<Found>(found: Found | null | undefined, what: string): Found {
  if (found === null || found === undefined) throw new Problem("not_found", `No such ${what}.`);
  return found;
}
