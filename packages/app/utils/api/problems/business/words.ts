import type { ProblemWords } from "@dish/app/utils/api/words";
import type { businessProblems } from "@dish/domain/business/problems";
import { t } from "@lingui/core/macro";

export const businessProblemWords: ProblemWords<typeof businessProblems> = {
  already_claimed: () => t`This place already has an owner.`,
  highlight_limit: () => t`All of your highlights are in use. Take one off first.`,
};
