import { businessProblemWords } from "@dish/app/features/business/problem-words";
import { dishProblemWords } from "@dish/app/features/dish/problem-words";
import { meetProblemWords } from "@dish/app/features/meets/problem-words";
import { peopleProblemWords } from "@dish/app/features/person/problem-words";
import { coinProblemWords } from "@dish/app/features/shop/problem-words";
import { type ProblemBody, problemStatuses } from "@dish/domain/http/problems";
import { ApiError, type FailureCode } from "./api-error";
import { commonProblemWords } from "./common-problem-words";

const words = {
  ...commonProblemWords,
  ...businessProblemWords,
  ...coinProblemWords,
  ...dishProblemWords,
  ...meetProblemWords,
  ...peopleProblemWords,
};

/** What to tell a person about a failure, in their language. */
export function problemWords(error: unknown): string {
  return error instanceof ApiError ? codeWords(error.code, error.problem) : words.internal();
}

export function codeWords(code: FailureCode, problem?: ProblemBody): string {
  if (code === "offline") return words.offline();
  return words[code](problem ?? { code, status: problemStatuses[code], title: "", detail: "" });
}
