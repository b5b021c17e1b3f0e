import { serverUrl } from "@dish/app/utils/api/server";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { deleteReview } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { Rocket } from "@dish/ui/src/icons/rocket";
import { Trash2 } from "@dish/ui/src/icons/trash-2";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

interface ReviewActionsProps {
  review: Review;
  onClose: () => void;
}

function DeleteDialog({ review, onClose }: ReviewActionsProps) {
  const { t } = useLingui();
  const deletion = useApiMutation(deleteReview, {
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
      description={
        review.status === "approved"
          ? t`Its photo goes too, and its stars no longer count for the dish. This cannot be undone.`
          : t`If an earlier version is published, that one stays.`
      }
      confirmLabel={t`Delete the review`}
      loading={deletion.isPending}
      onClose={onClose}
      onConfirm={() => deletion.mutate({ params: { id: review.id } })}
    />
  );
}

export function ReviewActions({ review, onClose }: ReviewActionsProps): ReactNode {
  const { t } = useLingui();
  const [isDeleting, setDeleting] = useState(false);
  const { id, dishId, status, rejectionReason } = review;
  const goTo = (path: Href) => () => {
    onClose();
    router.push(path);
  };

  if (isDeleting) return <DeleteDialog review={review} onClose={onClose} />;
  return (
    <Dialog open title={review.dishName} onClose={onClose}>
      {review.text ? <Text className="text-muted-foreground">{review.text}</Text> : null}
      {rejectionReason ? (
        <View>
          <Banner
            tone="warning"
            icon={CircleAlert}
            title={t`Not published`}
            message={rejectionReason}
          />
          <ExternalLink href={`${serverUrl()}/contact`}>{t`How to appeal`}</ExternalLink>
        </View>
      ) : null}
      <View>
        <ListItem
          icon={Pencil}
          title={status === "rejected" ? t`Mend and resend` : t`Edit my review`}
          onPress={goTo(`/review/${id}/edit`)}
        />
        {dishId && (
          <ListItem icon={Utensils} title={t`See the dish`} onPress={goTo(`/dish/${dishId}`)} />
        )}
        {status === "approved" && !review.boostedUntil && (
          <ListItem
            icon={Rocket}
            title={t`Boost this review`}
            onPress={goTo(`/shop?reviewId=${id}`)}
          />
        )}
        <ListItem
          destructive
          icon={Trash2}
          title={t`Delete the review`}
          trailing={null}
          onPress={() => setDeleting(true)}
        />
      </View>
    </Dialog>
  );
}
