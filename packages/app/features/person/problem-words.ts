import type { peopleProblems } from "@dish/domain/people/problems";
import { t } from "@lingui/core/macro";
import type { ProblemWords } from "../../utils/api/words";

export const peopleProblemWords: ProblemWords<typeof peopleProblems> = {
  own_link: () => t`This is your own link. Send it to a friend.`,
};
