"use client";

import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { formatDay, formatFigure } from "@dish/app/utils/format";
import { getActivity, getBacklog } from "@dish/domain/moderation/overview";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@dish/domain/time/durations";
import { subjectNames } from "@dish/next/features/office/words";
import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { FigureTable } from "./figure-table";

const PANEL = "flex flex-1 flex-col gap-2 rounded-xl border border-border bg-card p-4";

function waitWords(since: string): string {
  const waited = Math.max(0, Date.now() - Date.parse(since));
  const inUnits = (unit: string, length: number) =>
    formatFigure(Math.floor(waited / length), { style: "unit", unit, unitDisplay: "long" });
  if (waited < 2 * HOUR_MS) return inUnits("minute", MINUTE_MS);
  return waited < 2 * DAY_MS ? inUnits("hour", HOUR_MS) : inUnits("day", DAY_MS);
}

export function OverviewPage(): ReactNode {
  const { t } = useLingui();
  const backlog = useApiQuery(getBacklog, {}, { staleTime: 0 });
  const activity = useApiQuery(getActivity, {}, { staleTime: 0 });
  return (
    <>
      <Heading level={1}>{t`Overview`}</Heading>
      <div className="flex flex-col gap-4 lg:flex-row lg:items-start">
        <section className={PANEL}>
          <Heading>{t`What waits`}</Heading>
          <QueryView query={backlog}>
            {({ items }) =>
              items.length === 0 ? (
                <p className="text-muted-foreground">{t`Nothing is waiting`}</p>
              ) : (
                <FigureTable
                  columns={[t`Kind of content`, t`How many`, t`Longest wait`]}
                  rows={items.map(({ kind, count, since }) => [
                    kind === "report" ? t`Reports` : t(subjectNames[kind]),
                    formatFigure(count),
                    waitWords(since),
                  ])}
                />
              )
            }
          </QueryView>
        </section>
        <section className={PANEL}>
          <Heading>{t`Week by week`}</Heading>
          <QueryView query={activity}>
            {({ items }) => (
              <FigureTable
                columns={[t`Week starting`, t`Sign-ups`, t`Reviews`, t`Meets`]}
                rows={items.map(({ startsOn, signUps, reviews, meets }) => [
                  formatDay(startsOn),
                  ...[signUps, reviews, meets].map((count) => formatFigure(count)),
                ])}
              />
            )}
          </QueryView>
        </section>
      </div>
    </>
  );
}
