import { type ProblemBody, type ProblemCode, problemSchema } from "@dish/domain/http/problems";
import type { AxiosError } from "axios";

/** `offline` stands for every request that got no answer. */
export type FailureCode = ProblemCode | "offline";

export class ApiError extends Error {
  readonly code: FailureCode;
  /** 0 when no answer came. */
  readonly status: number;
  readonly problem: ProblemBody | undefined;

  constructor(code: FailureCode, status: number, problem?: ProblemBody) {
    super(problem?.detail ?? code);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.problem = problem;
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 429 || this.status >= 500;
  }
}

export function toApiError({ response }: AxiosError): ApiError {
  if (!response) return new ApiError("offline", 0);
  const { data: problem } = problemSchema.safeParse(response.data);
  if (problem) return new ApiError(problem.code, response.status, problem);
  // A proxy's own error page, or a code from a newer server.
  return new ApiError(response.status >= 500 ? "unavailable" : "internal", response.status);
}

export function hasCode(error: unknown, ...codes: readonly FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
