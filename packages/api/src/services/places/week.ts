import type { DayHours } from "@dish/domain/places/week";
import { DAY_MS } from "@dish/domain/time/durations";
import type { Span } from "./hours";
import { midnightBefore, type PlaceWithHours, spansAround } from "./opening";
import { timeZoneAt } from "./time-zone";
import { type WallTime, wallTimeAt } from "./wall-clock";

const clockOf = (wall: WallTime) => new Date(wall).toISOString().slice(11, 16);

/** A night belongs to the day on which it starts. Anything longer than a day is cut at midnight. */
function spansOn(day: WallTime, spans: Span[]): DayHours["spans"] {
  const end = day + DAY_MS;
  return spans.flatMap(({ from, to, sure }, at) => {
    if (to - from > DAY_MS) {
      const overlaps = from < end && to > day;
      return overlaps ? { from: clockOf(Math.max(from, day)), to: clockOf(Math.min(to, end)) } : [];
    }
    if (from < day || from >= end || spans[at - 1]?.to === from) return [];
    const isOpenEnded = !sure || spans[at + 1]?.from === to;
    return { from: clockOf(from), to: isOpenEnded ? null : clockOf(to) };
  });
}

/** Today and the next six days, on the place's calendar. */
export function weekFrom(place: PlaceWithHours, instant: Date): DayHours[] | null {
  const timeZone = timeZoneAt(place);
  const today = midnightBefore(wallTimeAt(timeZone, instant));
  const spans = spansAround(place, timeZone, today);
  // Such hours say "by appointment" or "call us", and a table would promise too much.
  if (!spans || (spans.length > 0 && !spans.some(({ sure }) => sure))) return null;
  return Array.from({ length: 7 }, (_, later) => {
    const day = today + later * DAY_MS;
    return { day: new Date(day).toISOString().slice(0, 10), spans: spansOn(day, spans) };
  });
}
