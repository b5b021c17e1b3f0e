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

const ladderNames: Record<Counter, MessageDescriptor> = {
  reviews: msg`Reviewer`,
  photos: msg`Photographer`,
  discoveries: msg`Discoverer`,
  cuisines: msg({ message: "Cuisines", context: "ladder" }),
  neighbourhoods: msg`Explorer`,
  followed: msg`Tastemaker`,
  hosted: msg({ message: "Host", context: "ladder" }),
  guest: msg({ message: "Guest", context: "ladder" }),
  hostedTypes: msg`Host of all trades`,
};

/** A rung with no title of its own is named after its target. */
const rungTitles: Record<Counter, (count: number) => string> = {
  reviews: (count) => t`${count} dishes reviewed`,
  photos: (count) => t`${count} approved photos`,
  discoveries: (count) => t`${count} discoveries`,
  cuisines: (count) => t`${count} cuisines tried`,
  neighbourhoods: (count) => t`${count} neighbourhoods`,
  followed: (count) => t`${count} finds that caught on`,
  hosted: (count) => t`${count} tables hosted`,
  guest: (count) => t`${count} meals as a guest`,
  hostedTypes: () => t`Host of all trades`,
};

const titles: Partial<Record<AchievementCode, MessageDescriptor>> = {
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
  "tastemaker-1": msg`A find that caught on`,
};

const countingRules: Record<Counter, MessageDescriptor> = {
  reviews: msg`Each dish counts once, when your review is approved. The stars you give make no difference.`,
  photos: msg`Each approved picture counts once, your profile photo included. A resized copy is the same picture.`,
  hosted: msg`A meal that you host or co-host counts when it is over, if it had a guest. One a day counts, and romantic meets never do.`,
  discoveries: msg`A dish counts when your review is the one that puts it on the map. Each needs its own photo.`,
  followed: msg`A dish that you listed first counts once someone else’s review of it is approved.`,
  neighbourhoods: msg`The map is cut into squares of about a kilometre. Each counts once you have an approved review there, with its own photo.`,
  cuisines: msg`A cuisine counts once one of your reviews in it is approved, with its own photo.`,
  guest: msg`A meal that you join counts when it is over, if you came. Romantic meets never do.`,
  hostedTypes: msg`Host a friendly, a professional and a leisure meal, each with a guest and each on its own day.`,
};

export function achievementTitle(code: AchievementCode): string {
  const { counter, target } = achievementRules[code];
  const title = titles[code];
  return title ? i18n._(title) : rungTitles[counter](target);
}

export function ladderName(counter: Counter): string {
  return i18n._(ladderNames[counter]);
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
  const isLastStep = progress + pending >= target;
  if (countsMeals(achievementRules[code].counter)) {
    return isLastStep
      ? plural(pending, {
          one: "Yours once the meal is shared",
          other: "Yours once # meals are shared",
        })
      : t`${progress} of ${target}, and ${pending} coming up`;
  }
  return isLastStep
    ? plural(pending, { one: "Yours after one approval", other: "Yours after # approvals" })
    : t`${progress} of ${target}, and ${pending} being checked`;
}
