import { addMs, HOUR_MS } from "@dish/domain/time/durations";
import type { Meet } from "./meet";

const USUAL_LENGTH_MS = 2 * HOUR_MS;

export interface CalendarEntry {
  title: string;
  location: string;
  start: Date;
  end: Date;
}

/** The meal, then what follows it. Calendars get shared, so neither names the type or the people. */
export function calendarEntriesOf(meet: Meet): [CalendarEntry, ...CalendarEntry[]] {
  const { dish, place, outingAt, title } = meet;
  const start = new Date(meet.startsAt);
  const meal = {
    title: `${dish.name} · ${place.name}`,
    location: [place.name, place.address].filter(Boolean).join(", "),
    start,
    end: new Date(meet.endsAt ?? outingAt ?? addMs(start, USUAL_LENGTH_MS)),
  };
  if (!outingAt || !title) return [meal];
  return [meal, { title, location: title, start: meal.end, end: addMs(meal.end, USUAL_LENGTH_MS) }];
}
