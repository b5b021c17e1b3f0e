import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { formatDate } from "@dish/app/utils/format";
import { deleteVisit } from "@dish/domain/reviews/endpoints";
import type { Visit } from "@dish/domain/reviews/visit";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import type { ReactNode } from "react";

function consequence({ isPublic, hasStandIn, boostedUntil }: Visit): string {
  if (!isPublic) return t`Its photo and its words leave your diary. This cannot be undone.`;
  if (hasStandIn) return t`Your visit before it becomes your public review. This cannot be undone.`;
  const loss = t`Its photo goes too, and its stars no longer count for the dish. This cannot be undone.`;
  if (!boostedUntil) return loss;
  const end = formatDate(boostedUntil);
  return `${t`It is boosted until ${end}. The boost ends now, and its coins are not refunded.`} ${loss}`;
}

export function DeleteDialog({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactNode {
  const deletion = useApiMutation(deleteVisit, {
    onSuccess: () => {
      toast.success(t`Review deleted`);
      onClose();
    },
  });
  return (
    <ConfirmDialog
      open
      destructive
      title={t`Delete this review?`}
      description={consequence(visit)}
      confirmLabel={t`Delete the review`}
      loading={deletion.isPending}
      onClose={onClose}
      onConfirm={() => deletion.mutate({ params: { id: visit.visitId } })}
    />
  );
}
