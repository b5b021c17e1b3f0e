import type { QueueEntry } from "@dish/domain/moderation/endpoints";
import { subjectNames } from "@dish/next/features/office/words";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function EntrySummary({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useLingui();
  return (
    <span className="min-w-0 flex-1">
      <span className="block truncate font-medium text-sm">
        {entry.dish?.name ?? entry.place?.name ?? entry.text ?? entry.author.displayName}
      </span>
      <span className="block truncate text-muted-foreground text-xs">
        {t(subjectNames[entry.kind])} · {entry.author.displayName}
      </span>
    </span>
  );
}
