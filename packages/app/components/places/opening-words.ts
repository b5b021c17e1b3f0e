import { formatInstant, formatTime } from "@dish/app/utils/format";
import type { Opening } from "@dish/domain/places/opening";
import { HOUR_MS } from "@dish/domain/time/durations";
import { t } from "@lingui/core/macro";

/** Further off than this, a time alone would be taken for the wrong day's. */
const NEEDS_NO_DAY = 20 * HOUR_MS;

/**
 * "Open until 22:30", or "Closed · opens 19:00". `at` is the instant that was asked about. It says
 * nothing where the hours are unknown, or where a kept answer has run out.
 */
export function openingWords(opening: Opening | null, at: Date = new Date()): string | null {
  if (!opening) return null;
  const { open, until, timeZone } = opening;
  if (!until)
    return open
      ? t({ message: "Open", context: "a place" })
      : t({ message: "Closed", context: "a place" });
  const wait = new Date(until).getTime() - at.getTime();
  if (wait <= 0) return null;
  const day = wait > NEEDS_NO_DAY ? `${formatInstant(until, { weekday: "short", timeZone })} ` : "";
  const time = day + formatTime(until, timeZone);
  return open ? t`Open until ${time}` : t`Closed · opens ${time}`;
}
