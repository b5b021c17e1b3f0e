import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getBacklog } from "@dish/domain/moderation/overview";
import { SECOND_MS } from "@dish/domain/time/durations";
import { useEffect } from "react";

const REFRESH_MS = 15 * SECOND_MS;

export interface WaitingCounts {
  queue: number;
  reports: number;
}

export function useWaitingCounts(enabled: boolean): WaitingCounts {
  const { data, refetch } = useApiQuery(getBacklog, {}, { enabled });
  // Not `refetchInterval`, which rests in a hidden tab, just where the title is all that shows.
  useEffect(() => {
    if (!enabled) return;
    const timer = setInterval(() => void refetch(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [enabled, refetch]);

  const counts = { queue: 0, reports: 0 };
  for (const { kind, count } of data?.items ?? [])
    counts[kind === "report" ? "reports" : "queue"] += count;
  return counts;
}
