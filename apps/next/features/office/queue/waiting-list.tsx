import type { QueueEntry } from "@dish/domain/moderation/endpoints";
import { Flag } from "@dish/ui/src/icons/flag";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { EntrySummary } from "./entry-summary";

interface WaitingListProps {
  entries: QueueEntry[];
  currentId: string;
  hasMore: boolean;
  onPick: (entry: QueueEntry) => void;
}

export function WaitingList({ entries, currentId, hasMore, onPick }: WaitingListProps): ReactNode {
  const { t } = useLingui();
  const count = `${entries.length}${hasMore ? "+" : ""}`;
  return (
    <section className="flex flex-col gap-2 lg:w-1/4">
      <h2 className="px-2 font-semibold">{t`Waiting: ${count}`}</h2>
      <ol className="max-h-[448px] overflow-y-auto">
        {entries.map((entry) => (
          <li key={entry.id}>
            <button
              type="button"
              aria-current={entry.id === currentId || undefined}
              onClick={() => onPick(entry)}
              className="flex min-h-11 w-full items-center gap-2 rounded-lg px-2 py-1.5 text-left -outline-offset-2 hover:bg-muted aria-[current]:bg-teal-soft"
            >
              <EntrySummary entry={entry} />
              {entry.flags.length > 0 && <Flag size={14} className="text-destructive" />}
            </button>
          </li>
        ))}
      </ol>
    </section>
  );
}
