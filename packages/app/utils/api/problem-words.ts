import { businessProblemWords } from "../../features/business/problem-words";
import { dishProblemWords } from "../../features/dish/problem-words";
import { meetProblemWords } from "../../features/meets/problem-words";
import { peopleProblemWords } from "../../features/person/problem-words";
import { coinProblemWords } from "../../features/shop/problem-words";
import { ApiError } from "./api-error";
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
  if (!(error instanceof ApiError)) return words.internal();
  const { code, status, problem } = error;
  if (code === "offline") return words.offline();
  return words[code](problem ?? { code, status, title: "", detail: "" });
}
