import { coinsOf } from "@dish/domain/achievements/allowance";
import { type AchievementCode, achievementRules } from "@dish/domain/achievements/catalogue";
import { t } from "@lingui/core/macro";
import type { Href } from "expo-router";
import { match, P } from "ts-pattern";
import { rewardWords } from "./words";

interface RewardUse {
  sentence: string;
  action: string;
  href: Href;
}

/** What the rewards that have just been paid are good for, and where to go to use them. */
export function rewardUse(code: AchievementCode, paidFor: AchievementCode[]): RewardUse {
  const coins = coinsOf(paidFor);
  const premiumDays = paidFor.reduce(
    (days, each) => days + (achievementRules[each].reward.premiumDays ?? 0),
    0,
  );
  const reward = [premiumDays && rewardWords({ premiumDays }), coins && rewardWords({ coins })]
    .filter(Boolean)
    .join(" + ");
  return match({ code, coins, premiumDays })
    .returnType<RewardUse>()
    .with({ code: "reviews-10" }, () => ({
      sentence: t`${reward} added: enough to boost a review for a week.`,
      action: t`Boost a review`,
      href: "/shop?for=boost",
    }))
    .with({ code: "photos-10" }, () => ({
      sentence: t`${reward} added: enough to unlock someone’s photo.`,
      action: t`See who is meeting`,
      href: "/meets",
    }))
    .with({ code: "hosted-1" }, () => ({
      sentence: t`${reward} added: enough for two invitations.`,
      action: t`Host the next one`,
      href: "/meet/new",
    }))
    .with({ coins: P.number.gt(0) }, () => ({
      sentence: t`${reward} added. Coins invite people, unlock photos and buy Premium.`,
      action: t`See what coins buy`,
      href: "/shop",
    }))
    .with({ premiumDays: P.number.gt(0) }, () => ({
      sentence: t`${reward} added: clear photos, bigger tables and unlimited joins.`,
      action: t`See who’s interested`,
      href: "/interested",
    }))
    .otherwise(() => ({
      sentence: t`A new badge, which you can show on your profile and at your tables.`,
      action: t`Show this badge`,
      href: `/achievements/${code}`,
    }));
}
