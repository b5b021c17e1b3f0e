import type { UserRow } from "@dish/api/services/core/users";
import { dayAt } from "@dish/api/services/places/local-day";
import type { Position } from "@dish/domain/geo/position";
import { utcDay } from "@dish/domain/time/days";

export function homeOf({ homeLat: lat, homeLng: lng }: UserRow): Position | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

/** By the clocks of the person's home area, or else of where they are. */
export function ownMonthAt(
  person: UserRow,
  here: Position | undefined,
  instant: Date,
): { month: string; endsOn: string; daysLeft: number } {
  const position = homeOf(person) ?? here;
  const day = position ? dayAt(position, instant) : utcDay(instant);
  const [year = 0, month = 0, date = 0] = day.split("-").map(Number);
  const last = new Date(Date.UTC(year, month, 0));
  return { month: day.slice(0, 7), endsOn: utcDay(last), daysLeft: last.getUTCDate() - date + 1 };
}
