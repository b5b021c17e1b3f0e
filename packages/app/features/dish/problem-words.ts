import type { dishProblems } from "@dish/domain/dishes/problems";
import { t } from "@lingui/core/macro";
import type { ProblemWords } from "../../utils/api/words";

export const dishProblemWords: ProblemWords<typeof dishProblems> = {
  name_taken: () => t`Another dish at this place has that name.`,
};
