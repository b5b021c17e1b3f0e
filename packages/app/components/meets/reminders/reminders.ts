import { dishAtPlaceWords } from "@dish/app/components/meets/words";
import { formatTime } from "@dish/app/utils/format";
import { isAnnounced, type Meet } from "@dish/domain/meets/meet";
import { addMs, DAY_MS, HOUR_MS } from "@dish/domain/time/durations";
import { t } from "@lingui/core/macro";
import type { Href } from "expo-router";

export interface Reminder {
  id: string;
  at: Date;
  title: string;
  body: string;
  href: Href;
}

/** iOS keeps 64 waiting notifications, and each meet takes two. */
const MOST_MEETS = 30;

/** A closed app hears of no cancellation, so each one asks the person to check. None names the type. */
export function remindersFor(meets: Meet[], now: Date): Reminder[] {
  return meets
    .filter(({ state }) => isAnnounced(state))
    .slice(0, MOST_MEETS)
    .flatMap((meet) => {
      const time = formatTime(meet.startsAt, meet.timeZone);
      const meal = dishAtPlaceWords(meet);
      return [
        { before: DAY_MS, title: t`Your meet is tomorrow at ${time}` },
        { before: 2 * HOUR_MS, title: t`Your meet is in two hours, at ${time}` },
      ].map(({ before, title }) => ({
        id: `${meet.id}/${before}`,
        at: addMs(new Date(meet.startsAt), -before),
        title,
        body: t`${meal}. Open to check it’s still on.`,
        href: `/meet/${meet.id}` as const,
      }));
    })
    .filter(({ at }) => at > now);
}
