import { actionReasons } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { formatDate } from "@dish/app/utils/format";
import { photoAtSize } from "@dish/domain/media/photos";
import { type ReportGroup, resolveReports } from "@dish/domain/moderation/endpoints";
import { type ReportAction, reportActions } from "@dish/domain/moderation/kinds";
import { ContentDetails } from "@dish/next/features/office/content-details";
import { ReasonDialog } from "@dish/next/features/office/reason-dialog";
import { actionNames, subjectNames } from "@dish/next/features/office/words";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { Photo } from "@dish/ui/src/elements/photo";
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
          {target?.author?.displayName}
        </div>
        {target ? <ContentDetails content={target} /> : <Trans>This is already gone.</Trans>}
      </div>
    </div>
  );
}

function actionsOn({ target, targetType }: ReportGroup): ReportAction[] {
  if (!target) return [];
  const isMoot = (action: ReportAction) =>
    (action === "remove_bio" && !target.text) || (action === "remove_photo" && !target.photoUrl);
  return reportActions[targetType].filter((action) => !isMoot(action));
}

export function GroupCard({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useLingui();
  const { targetType, targetId, target, reportCount, reasons } = group;
  const [action, setAction] = useState<ReportAction>();
  const resolve = useApiMutation(resolveReports, { onSuccess: () => setAction(undefined) });
  const author = target?.author?.displayName;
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
            loading={resolve.isPending && !action}
            onPress={() => resolve.mutate({ body: { targetType, targetId, action: "dismiss" } })}
          >
            {t({ context: "reports", message: "Dismiss" })}
          </Button>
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
          description={author ? t`${author} will be told this reason.` : t`The reason is logged.`}
          presets={actionReasons[action]}
          sending={resolve.isPending}
          onClose={() => setAction(undefined)}
          onReason={(reason) => resolve.mutate({ body: { targetType, targetId, action, reason } })}
        />
      )}
    </article>
  );
}
