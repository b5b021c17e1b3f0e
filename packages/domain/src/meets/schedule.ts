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
