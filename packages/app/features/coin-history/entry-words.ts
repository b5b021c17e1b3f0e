import { challengeTitle } from "@dish/app/components/achievements/challenge-words";
import { achievementTitle, rewardWords } from "@dish/app/components/achievements/words";
import { premiumInWords } from "@dish/app/components/coins/words";
import { achievementCodeSchema, achievementRules } from "@dish/domain/achievements/catalogue";
import { challengeCodeSchema } from "@dish/domain/achievements/challenges";
import type { CoinTransaction } from "@dish/domain/coins/ledger";
import { premiumPeriods } from "@dish/domain/coins/prices";
import { t } from "@lingui/core/macro";
import { match, P } from "ts-pattern";

function rewardEntryWords({ refId, delta }: CoinTransaction): string {
  const { data: challenge } = challengeCodeSchema.safeParse(refId);
  if (challenge) {
    const title = challengeTitle(challenge);
    return t`Reward for “${title}”`;
  }
  const { data: code } = achievementCodeSchema.safeParse(refId);
  if (!code) return t`Achievement reward`;
  const title = achievementTitle(code);
  const reward = rewardWords(achievementRules[code].reward);
  return delta > 0 ? t`Reward for “${title}”` : t`${reward} for “${title}”`;
}

export function entryWords(entry: CoinTransaction): string {
  const { subject } = entry;
  return match(entry)
    .with({ kind: "purchase" }, () => t`Bought a coin pack`)
    .with({ kind: "reward" }, rewardEntryWords)
    .with({ kind: "unlock" }, () =>
      subject ? t`Unlocked ${subject}’s photo` : t`Unlocked a photo`,
    )
    .with({ kind: "boost" }, () =>
      subject ? t`Boosted your review of ${subject}` : t`Boosted a review`,
    )
    .with({ kind: "invite" }, () =>
      subject ? t`Invited ${subject} to a meet` : t`Invited someone to a meet`,
    )
    .with({ kind: "refund" }, () =>
      subject ? t`Refund for inviting ${subject}` : t`Refund for an invitation`,
    )
    .with({ kind: "premium", refId: P.union(...premiumPeriods) }, ({ refId }) =>
      premiumInWords(refId),
    )
    .with({ kind: "premium" }, () => t`Premium`)
    .with({ kind: "forfeit" }, () => t`Given up on closing the account`)
    .with({ kind: "reversal" }, () => t`Coin pack refunded by the store`)
    .exhaustive();
}
