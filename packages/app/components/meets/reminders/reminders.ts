import { atMinuteOfDay, minuteOfDay } from "@dish/app/components/meets/clock";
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

/** On the place's calendar, where a day around a clock change is not 24 hours. */
function sameTimeYesterday(start: Date, timeZone: string): Date {
  return atMinuteOfDay(addMs(start, -DAY_MS), minuteOfDay(start, timeZone), timeZone);
}

/** A closed app may hear of no cancellation, so each one asks the person to check. None names the type. */
export function remindersFor(meets: Meet[], now: Date): Reminder[] {
  return meets
    .filter(({ state }) => isAnnounced(state))
    .slice(0, MOST_MEETS)
    .flatMap((meet) => {
      const time = formatTime(meet.startsAt, meet.timeZone);
      const meal = dishAtPlaceWords(meet);
      const start = new Date(meet.startsAt);
      const soon = addMs(start, -2 * HOUR_MS);
      // A phone may show a reminder late, so each says the time, and never how long is left.
      return [
        {
          kind: "eve",
          at: sameTimeYesterday(start, meet.timeZone),
          title: t`Your meet is tomorrow at ${time}`,
        },
        { kind: "soon", at: soon, title: t`Your meet is at ${time}` },
      ].map(({ kind, at, title }) => ({
        id: `${meet.id}/${kind}`,
        at,
        title,
        body: t`${meal}. Open to check it’s still on.`,
        href: `/meet/${meet.id}` as const,
      }));
    })
    .filter(({ at }) => at > now);
}
