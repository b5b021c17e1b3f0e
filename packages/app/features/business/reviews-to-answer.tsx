import { PagedList } from "@dish/app/components/page/paged-list";
import { ReviewCard } from "@dish/app/components/reviews/review-card";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import {
  type AnsweredReview,
  deleteReply,
  listBusinessReviews,
} from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Reply } from "@dish/ui/src/icons/reply";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { NothingReviewed } from "./nothing-reviewed";
import { ReplyDialog } from "./reply-dialog";
import { UnpublishedReply } from "./unpublished-reply";

export function ReviewsToAnswer({ placeId }: { placeId: string }): ReactNode {
  const { t } = useLingui();
  const reviews = usePagedQuery(listBusinessReviews, { params: { id: placeId } });
  const [answering, setAnswering] = useState<AnsweredReview>();
  const [deletingId, setDeletingId] = useState<string>();
  const remove = useApiMutation(deleteReply, { onSuccess: () => setDeletingId(undefined) });

  return (
    <>
      <PagedList
        query={reviews}
        empty={<NothingReviewed />}
        renderItem={(review) => (
          <ReviewCard review={review} heading="both">
            <UnpublishedReply review={review} />
            <View className="-mx-3 mt-1 -mb-2 flex-row flex-wrap justify-between">
              <Button variant="link" size="sm" icon={Reply} onPress={() => setAnswering(review)}>
                {review.reply ? t`Edit reply` : t({ message: "Reply", context: "verb" })}
              </Button>
              {review.reply && (
                <Button variant="ghost" size="sm" onPress={() => setDeletingId(review.id)}>
                  {t`Delete reply`}
                </Button>
              )}
            </View>
          </ReviewCard>
        )}
      />
      {answering && <ReplyDialog review={answering} onClose={() => setAnswering(undefined)} />}
      {deletingId && (
        <ConfirmDialog
          open
          onClose={() => setDeletingId(undefined)}
          title={t`Delete your reply?`}
          description={t`Diners stop seeing it at once.`}
          confirmLabel={t`Delete reply`}
          destructive
          loading={remove.isPending}
          onConfirm={() => remove.mutate({ params: { id: deletingId } })}
        />
      )}
    </>
  );
}
