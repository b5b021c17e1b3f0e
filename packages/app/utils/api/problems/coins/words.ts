import type { ProblemWords } from "@dish/app/utils/api/words";
import type { coinProblems } from "@dish/domain/coins/problems";
import { t } from "@lingui/core/macro";

export const coinProblemWords: ProblemWords<typeof coinProblems> = {
  receipt_refused: () => t`This purchase could not be confirmed.`,
  insufficient_coins: () => t`You need more coins for that.`,
  nothing_for_sale: () => t`Nothing is for sale on this server.`,
  receipt_used: () => t`This purchase has already been credited.`,
  no_photo_to_unlock: () => t`This person has no photo to unlock.`,
  review_not_published: () => t`Only a published review can be boosted.`,
};
