import { actionReasons } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { formatDate } from "@dish/app/utils/format";
import { photoAtSize } from "@dish/domain/media/photos";
import { type ReportGroup, resolveReports } from "@dish/domain/moderation/endpoints";
import { isSuspension, type ReportAction, reportActions } from "@dish/domain/moderation/kinds";
import { ContentDetails } from "@dish/next/features/office/content-details";
import { MendButtons } from "@dish/next/features/office/places/mend-buttons";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { useJustChanged } from "@dish/next/features/office/use-just-changed";
import { actionNames, nameOf, subjectNames } from "@dish/next/features/office/words";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { Photo } from "@dish/ui/src/elements/photo";
import { t } from "@lingui/core/macro";
import { Plural, Trans, useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

function Target({ group: { target, targetType } }: { group: ReportGroup }) {
  const { t } = useLingui();
  return (
    <div className="flex min-w-0 flex-1 flex-col gap-4 sm:flex-row">
      {target?.photoUrl && (
        <Photo
          url={photoAtSize(target.photoUrl, "medium")}
          alt={t`The reported photo`}
          fit="contain"
          className="h-44 sm:w-44"
        />
      )}
      <div className="flex min-w-0 flex-1 flex-col gap-2">
        <div className="flex flex-wrap items-center gap-2 font-semibold text-sm">
          <Badge tone="teal" label={t(subjectNames[targetType])} />
          {target?.author && nameOf(target.author)}
        </div>
        {target ? (
          <ContentDetails content={target} isReply={targetType === "reply"} />
        ) : (
          <Trans>This is already gone.</Trans>
        )}
      </div>
    </div>
  );
}

function actionsOn({ target, targetType }: ReportGroup): ReportAction[] {
  if (!target) return [];
  const isClosedAccount = targetType === "user" && !target.author?.displayName;
  const isMoot = (action: ReportAction) =>
    (isClosedAccount && !isSuspension(action)) ||
    (action === "remove_bio" && !target.text) ||
    (action === "remove_photo" && !target.photoUrl);
  return reportActions[targetType].filter((action) => !isMoot(action));
}

function consequenceOf(action: ReportAction, { target }: ReportGroup): string {
  const author = target?.author?.displayName;
  const told = author ? t`${author} will be told this reason.` : t`The reason is logged.`;
  const sentences = [
    told,
    author === "" &&
      isSuspension(action) &&
      t`The suspension applies to the next account with the same sign-in.`,
    action === "suspend_and_remove_reviews" &&
      t`Their reviews are deleted, and lifting the suspension does not bring them back.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

export function GroupCard({
  group,
  position,
}: {
  group: ReportGroup;
  position: number;
}): ReactNode {
  const { t } = useLingui();
  const { targetType, targetId, reportCount, reasons } = group;
  const [action, setAction] = useState<ReportAction>();
  const resolve = useApiMutation(resolveReports, { onSuccess: () => setAction(undefined) });
  const hasJustMoved = useJustChanged(position);
  const since = formatDate(group.firstReportedAt);

  return (
    <article className="flex flex-col gap-4 rounded-xl border border-border bg-card p-4 lg:flex-row">
      <Target group={group} />
      <div className="flex flex-col gap-3 lg:w-2/5">
        <div className="rounded-lg bg-destructive-soft p-3 text-sm">
          <h2 className="font-semibold">
            <Plural
              value={reportCount}
              one={`# report, since ${since}`}
              other={`# reports, since ${since}`}
            />
          </h2>
          <ul className="list-disc pl-[1.25em] [overflow-wrap:anywhere]">
            {[...new Set(reasons)].map((reason) => (
              <li key={reason}>{reason}</li>
            ))}
          </ul>
        </div>
        <div className="flex flex-wrap gap-2">
          <Button
            variant="secondary"
            size="sm"
            disabled={hasJustMoved}
            loading={resolve.isPending && !action}
            onPress={() => resolve.mutate({ body: { targetType, targetId, action: "dismiss" } })}
          >
            {t({ context: "reports", message: "Dismiss" })}
          </Button>
          {targetType === "place" && group.target?.place && (
            <MendButtons place={group.target.place} />
          )}
          {actionsOn(group).map((each) => (
            <Button key={each} variant="outline" size="sm" onPress={() => setAction(each)}>
              {t(actionNames[each])}
            </Button>
          ))}
        </div>
      </div>
      {action && (
        <ReasonDialog
          title={t(actionNames[action])}
          description={consequenceOf(action, group)}
          presets={actionReasons[action]}
          sending={resolve.isPending}
          onClose={() => setAction(undefined)}
          onReason={(reason) => resolve.mutate({ body: { targetType, targetId, action, reason } })}
        />
      )}
    </article>
  );
}
