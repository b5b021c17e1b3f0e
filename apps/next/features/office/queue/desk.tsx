import { rejectionReasons } from "@dish/app/components/moderation/reasons";
import { QueryView } from "@dish/app/components/page/query-view";
import type { ContentKind } from "@dish/domain/moderation/kinds";
import { KeyCap } from "@dish/next/features/office/key-cap";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { useJustChanged } from "@dish/next/features/office/use-just-changed";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Check } from "@dish/ui/src/icons/check";
import { CircleCheck } from "@dish/ui/src/icons/circle-check";
import { X } from "@dish/ui/src/icons/x";
import { Trans, useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useHotkeys } from "react-hotkeys-hook";
import { EntryCard, photoToJudge } from "./entry-card";
import { deskKeys } from "./keys";
import { useQueue } from "./use-queue";
import { WaitingList } from "./waiting-list";

const PHOTOS_AHEAD = 5;

function Shortcuts() {
  const { t } = useLingui();
  const keys = { A: t`Approve`, R: t`Reject`, J: t`Next`, K: t`Previous`, U: t`Take down` };
  return (
    <p className="flex flex-wrap gap-4 text-muted-foreground text-sm max-md:hidden">
      {Object.entries(keys).map(([key, meaning]) => (
        <span key={key}>
          <KeyCap>{key}</KeyCap> {meaning}
        </span>
      ))}
    </p>
  );
}

export function Desk({ kind }: { kind: ContentKind | undefined }): ReactNode {
  const { t } = useLingui();
  const { query, waiting, upcoming, current, show, move, decide } = useQueue(kind);
  const [rejecting, setRejecting] = useState(false);
  const approve = () => decide({ status: "approved" });

  const isNewCard = useJustChanged(current?.id);
  const keys = { ...deskKeys, enabled: Boolean(current) };
  useHotkeys("a", () => isNewCard || approve(), keys);
  useHotkeys("r", () => isNewCard || setRejecting(true), keys);
  useHotkeys("j", () => move(1), keys);
  useHotkeys("k", () => move(-1), keys);

  if (!current) {
    return (
      <QueryView query={query} skeleton={<Skeleton className="h-96" />}>
        {() =>
          query.hasNextPage ? (
            <Skeleton className="h-96" />
          ) : (
            <EmptyState
              icon={CircleCheck}
              title={t`Nothing is waiting`}
              message={t`New submissions appear here by themselves.`}
            />
          )
        }
      </QueryView>
    );
  }

  const author = current.author.displayName;
  return (
    <div className="flex flex-col gap-4 lg:flex-row">
      <div className="flex min-w-0 flex-1 flex-col gap-3">
        <EntryCard entry={current}>
          <Button icon={Check} className="grow basis-[8rem]" disabled={isNewCard} onPress={approve}>
            <Trans>Approve</Trans>
          </Button>
          <Button
            icon={X}
            variant="outline"
            className="grow basis-[8rem]"
            disabled={isNewCard}
            onPress={() => setRejecting(true)}
          >
            <Trans>Reject</Trans>
          </Button>
        </EntryCard>
        <Shortcuts />
        {upcoming.slice(0, PHOTOS_AHEAD).map((entry) => {
          const photo = photoToJudge(entry);
          // Fetched ahead, so that the next card is whole at once.
          return photo && <img key={entry.id} src={photo} alt="" hidden />;
        })}
      </div>
      <WaitingList
        entries={waiting}
        currentId={current.id}
        hasMore={query.hasNextPage}
        onPick={show}
      />
      {rejecting && (
        <ReasonDialog
          title={t`Reject`}
          description={t`${author} will be told this reason.`}
          presets={rejectionReasons[current.kind]}
          onClose={() => setRejecting(false)}
          onReason={(reason) => {
            setRejecting(false);
            decide({ status: "rejected", reason });
          }}
        />
      )}
    </div>
  );
}
