import type { ProblemWords } from "@dish/app/utils/api/words";
import type { dishProblems } from "@dish/domain/dishes/problems";
import { t } from "@lingui/core/macro";

export const dishProblemWords: ProblemWords<typeof dishProblems> = {
  name_taken: () => t`Another dish at this place has that name.`,
};
