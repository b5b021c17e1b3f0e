import { joinFacts } from "@dish/app/components/dishes/words";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import type { LogEntry } from "@dish/domain/moderation/endpoints";
import { Row } from "@dish/next/features/office/row";
import { momentWords, nameWithId, subjectNames } from "@dish/next/features/office/words";
import { Badge } from "@dish/ui/src/elements/badge";
import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

type Names = Record<string, MessageDescriptor>;

const outcomeNames: Names = {
  approved: msg({ context: "log", message: "Approved" }),
  rejected: msg({ context: "log", message: "Rejected" }),
  dismiss: msg({ context: "log", message: "Reports dismissed" }),
  remove: msg({ context: "log", message: "Removed" }),
  suspend: msg({ context: "log", message: "Suspended" }),
  suspend_and_remove_reviews: msg({ context: "log", message: "Suspended, and reviews removed" }),
  take_down: msg({ context: "log", message: "Taken down after approval" }),
  remove_reply: msg({ context: "log", message: "Removed" }),
  reinstate: msg({ context: "log", message: "Suspension lifted" }),
  reset_name: msg({ context: "log", message: "Name reset" }),
  remove_bio: msg({ context: "log", message: "Bio removed" }),
  remove_photo: msg({ context: "log", message: "Photo removed" }),
  cancel: msg({ context: "log", message: "Cancelled" }),
  retire: msg({ context: "log", message: "Taken off the map" }),
  restore: msg({ context: "log", message: "Back on the map" }),
  rename: msg({ context: "log", message: "Renamed" }),
  correct: msg({ context: "log", message: "Renamed or moved" }),
  close_place: msg({ context: "log", message: "Place closed" }),
  reopen: msg({ context: "log", message: "Reopened" }),
  mended: msg({ context: "log", message: "Marked as mended" }),
  merge: msg({ context: "log", message: "Merged" }),
};

export function EntryRow({ entry }: { entry: LogEntry }): ReactNode {
  const { t } = useLingui();
  const { action, targetType, person, subject, reason, createdAt } = entry;
  const nameIn = (names: Names, code: string) => (names[code] ? t(names[code]) : code);
  const moderator = entry.moderator.displayName || t`Former member`;
  return (
    <Row
      title={
        <>
          {nameIn(outcomeNames, action)}
          <Badge label={nameIn(subjectNames, targetType)} className="self-center" />
        </>
      }
      lead={joinFacts(subject, person && nameWithId(person))}
      lines={reason ? [reasonWords(reason)] : []}
    >
      <span className="text-muted-foreground text-sm">
        {joinFacts(t`By ${moderator}`, momentWords(createdAt))}
      </span>
    </Row>
  );
}
