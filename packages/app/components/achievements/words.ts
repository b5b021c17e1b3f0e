import { coinsInWords } from "@dish/app/components/coins/words";
import {
  type AchievementCode,
  achievementRules,
  type Counter,
  type Reward,
} from "@dish/domain/achievements/catalogue";
import type { Achievement } from "@dish/domain/achievements/progress";
import { i18n, type MessageDescriptor } from "@lingui/core";
import { msg, plural, t } from "@lingui/core/macro";

const titles: Record<AchievementCode, MessageDescriptor> = {
  "reviews-1": msg`First review`,
  "reviews-10": msg`Ten dishes reviewed`,
  "reviews-50": msg`Fifty dishes reviewed`,
  "photos-10": msg`Ten photos`,
  "hosted-1": msg`First table hosted`,
  "hosted-5": msg`Five tables hosted`,
  "discoverer-1": msg`First discovery`,
  "discoverer-10": msg`Ten discoveries`,
  "cuisines-5": msg`Five cuisines`,
  "cuisines-10": msg`Ten cuisines`,
  "guest-3": msg`Regular guest`,
  "host-of-all": msg`Host of all trades`,
};

const countingRules: Record<Counter, MessageDescriptor> = {
  reviews: msg`Each dish counts once, when your review is approved. The stars you give make no difference.`,
  photos: msg`Each approved picture counts once, your profile photo included. A resized copy is the same picture.`,
  hosted: msg`A meal that you host or co-host counts when it is over, if it had a guest. One a day counts, and romantic meets never do.`,
  discoveries: msg`A dish counts when your review is the one that puts it on the map.`,
  cuisines: msg`A cuisine counts once one of your reviews in it is approved.`,
  guest: msg`A meal that you join counts when it is over. Romantic meets never do.`,
  hostedTypes: msg`Host a friendly, a professional and a leisure meal, each with a guest and each on its own day.`,
};

export function achievementTitle(code: AchievementCode): string {
  return i18n._(titles[code]);
}

export function countingRule(code: AchievementCode): string {
  return i18n._(countingRules[achievementRules[code].counter]);
}

export function rewardWords({ coins, premiumDays }: Reward): string {
  if (coins) return coinsInWords(coins);
  if (premiumDays) return plural(premiumDays, { one: "# Premium day", other: "# Premium days" });
  return t`Badge`;
}

function countsMeals(counter: Counter): boolean {
  return counter === "hosted" || counter === "hostedTypes" || counter === "guest";
}

export function progressWords({ code, progress, pending, target }: Achievement): string {
  if (pending === 0) return t`${progress} of ${target}`;
  return countsMeals(achievementRules[code].counter)
    ? t`${progress} of ${target}, and ${pending} coming up`
    : t`${progress} of ${target}, and ${pending} being checked`;
}
