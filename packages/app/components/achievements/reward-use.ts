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

/** What a reward that has just been paid is good for, and where to go to use it. */
export function rewardUse(code: AchievementCode): RewardUse {
  const { reward: paid } = achievementRules[code];
  const reward = rewardWords(paid);
  return match({ code, ...paid })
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
    .with({ coins: P.number }, () => ({
      sentence: t`${reward} added. Coins invite people, unlock photos and buy Premium.`,
      action: t`See what coins buy`,
      href: "/shop",
    }))
    .with({ premiumDays: P.number }, () => ({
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
