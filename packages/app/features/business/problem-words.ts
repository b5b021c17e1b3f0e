import type { businessProblems } from "@dish/domain/business/problems";
import { t } from "@lingui/core/macro";
import type { ProblemWords } from "../../utils/api/words";

export const businessProblemWords: ProblemWords<typeof businessProblems> = {
  already_claimed: () => t`You have already claimed this place.`,
};
