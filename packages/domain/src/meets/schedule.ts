import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import type { Choices } from "./choices";

export const MIN_NOTICE_MS = HOUR_MS;
export const MAX_NOTICE_MS = 730 * DAY_MS;
export const DONE_AFTER_MS = 3 * HOUR_MS;
export const INVITATION_REACH_METRES = 10_000;

export function startFault(startsAt: Date, now: Date): "too_soon" | "too_far" | undefined {
  const notice = startsAt.getTime() - now.getTime();
  if (notice < MIN_NOTICE_MS) return "too_soon";
  return notice > MAX_NOTICE_MS ? "too_far" : undefined;
}

/** Null unless the host has promised a length. */
export function plannedEnd(startsAt: Date, { length }: Choices): Date | null {
  return length ? addMs(startsAt, Number(length) * MINUTE_MS) : null;
}

/** After a sixth of the time that is left, but within 5 to 60 minutes. */
export function nextBatchTime(startsAt: Date, now: Date): Date {
  const sixth = (startsAt.getTime() - now.getTime()) / 6;
  return addMs(now, Math.min(Math.max(sixth, 5 * MINUTE_MS), HOUR_MS));
}

/** Guests are asked to confirm, and hosts with a guest to book, this long before the start. */
export const CONFIRM_BEFORE_MS = DAY_MS;
export const BOOK_BEFORE_MS = 3 * DAY_MS;
/** From then on, people may be late or there. */
export const ON_THE_WAY_MS = HOUR_MS;
/** How long after the start the table may say who came, and stay in touch. */
export const AFTERWARDS_MS = 7 * DAY_MS;

/** A quarter of the time that is left, within 10 minutes to 12 hours, and never past the start. */
export function holdEnd(startsAt: Date, now: Date): Date {
  const left = startsAt.getTime() - now.getTime();
  return addMs(now, Math.min(Math.max(left / 4, 10 * MINUTE_MS), 12 * HOUR_MS, left));
}

export function outingStart(startsAt: Date, outingMinutes: number | null): Date | null {
  return outingMinutes ? addMs(startsAt, outingMinutes * MINUTE_MS) : null;
}
