import { BlockDialog } from "@dish/app/components/safety/block-dialog";
import { ReportDialog } from "@dish/app/components/safety/report-dialog";
import { useAccount } from "@dish/app/provider/session/hooks";
import type { Review } from "@dish/domain/reviews/review";
import { ActionMenu, type MenuAction } from "@dish/ui/src/elements/action-menu";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Ban } from "@dish/ui/src/icons/ban";
import { Ellipsis } from "@dish/ui/src/icons/ellipsis";
import { Flag } from "@dish/ui/src/icons/flag";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

export function ReviewMenu({ review }: { review: Review }): ReactNode {
  const { t } = useLingui();
  const [shown, setShown] = useState<"menu" | "report" | "reply" | "block" | null>(null);
  const close = () => setShown(null);
  const { author } = review;
  const name = author?.displayName ?? t`Former member`;

  const edit = () => router.push(`/review/${review.id}/edit`);
  const isOwn = useAccount().id === review.authorId;

  if (isOwn && !review.ownerReply) {
    return (
      <IconButton
        icon={Pencil}
        label={t`Edit my review`}
        iconClassName="text-muted-foreground"
        onPress={edit}
      />
    );
  }

  const actions: MenuAction[] = [
    isOwn
      ? { icon: Pencil, label: t`Edit my review`, onPress: edit }
      : { icon: Flag, label: t`Report this review`, onPress: () => setShown("report") },
  ];
  if (review.ownerReply) {
    actions.push({
      icon: Flag,
      label: t`Report the owner’s reply`,
      onPress: () => setShown("reply"),
    });
  }
  if (author && !isOwn) {
    const onPress = () => setShown("block");
    actions.push({ icon: Ban, label: t`Block ${name}`, destructive: true, onPress });
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={
          isOwn ? t`Edit my review, or report the reply` : t`Report or block: review by ${name}`
        }
        iconClassName="text-muted-foreground"
        onPress={() => setShown("menu")}
      />
      <ActionMenu
        open={shown === "menu"}
        onClose={close}
        title={t`Review by ${name}`}
        actions={actions}
      />
      <ReportDialog
        open={shown === "report"}
        onClose={close}
        targetType="review"
        targetId={review.id}
        person={author}
      />
      {shown === "reply" && (
        <ReportDialog open onClose={close} targetType="reply" targetId={review.id} />
      )}
      {author && <BlockDialog open={shown === "block"} onClose={close} person={author} />}
    </>
  );
}
