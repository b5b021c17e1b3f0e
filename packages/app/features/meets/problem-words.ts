import type { meetProblems } from "@dish/domain/meets/problems";
import { t } from "@lingui/core/macro";
import type { ProblemWords } from "../../utils/api/words";

export const meetProblemWords: ProblemWords<typeof meetProblems> = {
  join_limit: () => t`You have used your free joins for now.`,
  meet_full: () => t`The last seat has just been taken.`,
};
