import { type ProblemBody, problemStatuses } from "@dish/domain/http/problems";
import { ApiError, type FailureCode } from "./api-error";
import { commonProblemWords } from "./common-problem-words";
import { businessProblemWords } from "./problems/business/words";
import { coinProblemWords } from "./problems/coins/words";
import { dishProblemWords } from "./problems/dishes/words";
import { meetProblemWords } from "./problems/meets/words";
import { peopleProblemWords } from "./problems/people/words";
import { placeProblemWords } from "./problems/places/words";

const words = {
  ...commonProblemWords,
  ...businessProblemWords,
  ...coinProblemWords,
  ...dishProblemWords,
  ...meetProblemWords,
  ...peopleProblemWords,
  ...placeProblemWords,
};

/** What to tell a person about a failure, in their language. */
export function problemWords(error: unknown): string {
  return error instanceof ApiError ? codeWords(error.code, error.problem) : words.internal();
}

export function codeWords(code: FailureCode, problem?: ProblemBody): string {
  if (code === "offline") return words.offline();
  return words[code](problem ?? { code, status: problemStatuses[code], title: "", detail: "" });
}
