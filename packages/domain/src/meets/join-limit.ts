import { addMs, HOUR_MS } from "@dish/domain/time/durations";

export const FREE_JOINS = 3;
/** Waitlists and requests use no join, so they have a limit of their own. */
export const WISH_LIMIT = 10;
export const JOIN_WINDOW_MS = 720 * HOUR_MS;

/** Given the joins that count, newest first. Null while a free join is left. */
export function nextFreeJoinTime(joinTimes: Date[], now: Date): Date | null {
  const oldestThatBlocks = joinTimes[FREE_JOINS - 1];
  const freedAt = oldestThatBlocks && addMs(oldestThatBlocks, JOIN_WINDOW_MS);
  return freedAt && freedAt > now ? freedAt : null;
}
