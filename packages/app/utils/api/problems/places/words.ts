import type { ProblemWords } from "@dish/app/utils/api/words";
import type { placeProblems } from "@dish/domain/places/problems";
import { t } from "@lingui/core/macro";

export const placeProblemWords: ProblemWords<typeof placeProblems> = {
  bad_phone: () => t`Enter a whole phone number, at an ordinary rate.`,
  bad_website: () => t`Enter a web address, such as www.example.org.`,
  place_closed: () => t`That place has closed.`,
  two_owners: () => t`Each of the two has its own owner. Remove one of them first.`,
};
