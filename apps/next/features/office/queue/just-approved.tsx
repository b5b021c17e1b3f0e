import { rejectionReasons } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { type QueueEntry, takeDownQueueEntry } from "@dish/domain/moderation/endpoints";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { atom, useAtom, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useHotkeys } from "react-hotkeys-hook";
import { EntrySummary } from "./entry-summary";
import { deskKeys } from "./keys";

const MOST_LISTED = 5;

const approvedAtom = atom<QueueEntry[]>([]);

export function useNoteApproval(): (entry: QueueEntry) => void {
  const setApproved = useSetAtom(approvedAtom);
  return (entry) => setApproved((others) => [entry, ...others].slice(0, MOST_LISTED));
}

export function JustApproved(): ReactNode {
  const { t } = useLingui();
  const [approved, setApproved] = useAtom(approvedAtom);
  const [chosen, choose] = useState<QueueEntry | null>(null);
  const takeDown = useApiMutation(takeDownQueueEntry, {
    onSuccess: (_, { params }) => {
      setApproved((entries) => entries.filter(({ id }) => id !== params.id));
      choose(null);
      toast.success(t`Taken down. Its author is told why.`);
    },
  });
  useHotkeys("u", () => choose(approved[0] ?? null), deskKeys);

  if (approved.length === 0) return null;
  const author = chosen?.author.displayName ?? "";
  return (
    <section aria-label={t`Just approved`} className="flex flex-col lg:w-3/4 lg:pr-4">
      <h2 className="font-semibold">{t`Just approved`}</h2>
      <ul>
        {approved.map((entry) => (
          <li key={entry.id} className="flex items-center gap-2 border-border border-b py-1">
            <EntrySummary entry={entry} />
            <Button variant="link" size="sm" onPress={() => choose(entry)}>{t`Take down`}</Button>
          </li>
        ))}
      </ul>
      {chosen && (
        <ReasonDialog
          title={t`Take down`}
          description={t`${author} will be told this reason.`}
          presets={rejectionReasons[chosen.kind]}
          sending={takeDown.isPending}
          onClose={() => choose(null)}
          onReason={(reason) => takeDown.mutate({ params: { id: chosen.id }, body: { reason } })}
        />
      )}
    </section>
  );
}
