import { type AnsweredReview, listBusinessReviews } from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Reply } from "@dish/ui/src/icons/reply";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PagedList } from "../../components/paged-list";
import { usePagedQuery } from "../../utils/api/use-paged-query";
import { ReviewCard } from "../reviews/review-card";
import { NothingReviewed } from "./nothing-reviewed";
import { ReplyDialog } from "./reply-dialog";
import { UnpublishedReply } from "./unpublished-reply";

export function ReviewsToAnswer({ placeId }: { placeId: string }): ReactNode {
  const { t } = useLingui();
  const reviews = usePagedQuery(listBusinessReviews, { params: { id: placeId } });
  const [answering, setAnswering] = useState<AnsweredReview>();

  return (
    <>
      <PagedList
        query={reviews}
        empty={<NothingReviewed />}
        renderItem={(review) => (
          <ReviewCard review={review} heading="both">
            {review.reply && <UnpublishedReply reply={review.reply} />}
            <View className="-mx-3 mt-1 -mb-2 flex-row">
              <Button variant="link" size="sm" icon={Reply} onPress={() => setAnswering(review)}>
                {review.reply ? t`Edit reply` : t({ message: "Reply", context: "verb" })}
              </Button>
            </View>
          </ReviewCard>
        )}
      />
      {answering && <ReplyDialog review={answering} onClose={() => setAnswering(undefined)} />}
    </>
  );
}
