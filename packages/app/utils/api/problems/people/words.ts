import type { ProblemWords } from "@dish/app/utils/api/words";
import type { peopleProblems } from "@dish/domain/people/problems";
import { t } from "@lingui/core/macro";

export const peopleProblemWords: ProblemWords<typeof peopleProblems> = {
  own_link: () => t`This is your own link. Send it to a friend.`,
};
