import { deviceDay } from "@dish/domain/time/days";

export type Days = { from: string; to: string };

const SUNDAY = 0;
const SATURDAY = 6;

export function daysFrom(now: Date, first: number, last = first): Days {
  const dayIn = (days: number) =>
    deviceDay(new Date(now.getFullYear(), now.getMonth(), now.getDate() + days, 12));
  return { from: dayIn(first), to: dayIn(last) };
}

/** What is left of this one, on a Saturday or a Sunday. */
export function weekendFrom(now: Date): Days {
  if (now.getDay() === SUNDAY) return daysFrom(now, 0);
  return daysFrom(now, SATURDAY - now.getDay(), SATURDAY - now.getDay() + 1);
}
