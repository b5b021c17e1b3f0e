import type { Position } from "@dish/domain/geo/position";
import type { Opening } from "@dish/domain/places/opening";
import { DAY_MS } from "@dish/domain/time/durations";
import { readHours, type Span } from "./hours";
import { remembering } from "./remembering";
import { timeZoneAt } from "./time-zone";
import { instantAt, type WallTime, wallTimeAt } from "./wall-clock";

export type PlaceWithHours = Position & { openingHours: string | null };

/** From the day before, whose night may run on, to a full week ahead. */
const DAYS_READ = 9;
const WEEK_MS = 7 * DAY_MS;
/** Any week with no change of clocks near it would do. */
const PLAIN_WEEK: WallTime = Date.UTC(2024, 0, 8);

type Calendar = (from: WallTime) => Span[] | null;

/** Reading takes about a millisecond, so hours that repeat weekly are read once, and others once a day. */
function calendarOf(text: string, at: Position): Calendar {
  const hours = readHours(text, at);
  if (!hours) return () => null;
  if (!hours.sameEveryWeek) {
    const days = remembering<Span[] | null>(16);
    return (from) => days(`${from}`, () => hours.spans(from, DAYS_READ));
  }
  return repeating(hours.spans(PLAIN_WEEK, 7 + DAYS_READ));
}

function repeating(spans: Span[] | null): Calendar {
  return (first) => {
    const shift = Math.floor((first - PLAIN_WEEK) / WEEK_MS) * WEEK_MS;
    return (
      spans?.map(({ from, to, sure }) => ({ from: from + shift, to: to + shift, sure })) ?? null
    );
  };
}

const calendars = remembering<Calendar>(50_000);

export function spansAround(
  place: PlaceWithHours,
  timeZone: string,
  today: WallTime,
): Span[] | null {
  const text = place.openingHours;
  if (!text) return null;
  return calendars(`${timeZone} ${text}`, () => calendarOf(text, place))(today - DAY_MS);
}

export const midnightBefore = (wall: WallTime): WallTime => Math.floor(wall / DAY_MS) * DAY_MS;

/** Null where the hours are unknown or unreadable, or do not say for that instant. */
export function openingAt(place: PlaceWithHours, instant: Date): Opening | null {
  if (!place.openingHours) return null;
  const timeZone = timeZoneAt(place);
  const wall = wallTimeAt(timeZone, instant);
  const today = midnightBefore(wall);
  const spans = spansAround(place, timeZone, today);
  if (!spans) return null;

  const [next, after] = spans.filter(({ to }) => to > wall);
  const state = (open: boolean, until: WallTime | undefined): Opening => ({
    open,
    until: until === undefined ? null : instantAt(timeZone, until).toISOString(),
    timeZone,
  });
  if (!next || next.from > wall) return state(false, next?.from);
  if (!next.sure) return null;
  const runsOn = after?.from === next.to || next.to >= today + (DAYS_READ - 1) * DAY_MS;
  return state(true, runsOn ? undefined : next.to);
}
