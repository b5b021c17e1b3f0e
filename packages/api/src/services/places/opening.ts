import type { Position } from "@dish/domain/geo/position";
import type { Opening } from "@dish/domain/places/opening";
import { DAY_MS } from "@dish/domain/time/durations";
import { type Span, spansOf } from "./hours";
import { remembering } from "./remembering";
import { timeZoneAt } from "./time-zone";
import { instantAt, type WallTime, wallTimeAt } from "./wall-clock";

export type PlaceWithHours = Position & { openingHours: string | null };

/** From the day before, whose night may run on, to a full week ahead. */
const DAYS_READ = 9;
const readings = remembering<Span[] | null>(50_000);

/** Places of one zone with the same hours share a reading, which lasts the day. */
export function spansAround(
  place: PlaceWithHours,
  timeZone: string,
  today: WallTime,
): Span[] | null {
  const hours = place.openingHours;
  if (!hours) return null;
  return readings(`${timeZone} ${today} ${hours}`, () =>
    spansOf(hours, place, today - DAY_MS, DAYS_READ),
  );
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
