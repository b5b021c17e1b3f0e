import { type AnsweredReview, listBusinessReviews } from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Flag } from "@dish/ui/src/icons/flag";
import { Reply } from "@dish/ui/src/icons/reply";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PagedList } from "../../components/paged-list";
import { usePagedQuery } from "../../utils/api/use-paged-query";
import { ReportDialog } from "../report/report-dialog";
import { ReviewCard } from "../reviews/review-card";
import { NothingReviewed } from "./nothing-reviewed";
import { ReplyDialog } from "./reply-dialog";
import { UnpublishedReply } from "./unpublished-reply";

export function ReviewsToAnswer({ placeId }: { placeId: string }): ReactNode {
  const { t } = useLingui();
  const reviews = usePagedQuery(listBusinessReviews, { params: { id: placeId } });
  const [open, setOpen] = useState<{ dialog: "reply" | "report"; review: AnsweredReview }>();
  const close = () => setOpen(undefined);

  return (
    <>
      <PagedList
        query={reviews}
        empty={<NothingReviewed />}
        renderItem={(review) => (
          <ReviewCard review={review} heading="dish">
            {review.reply && <UnpublishedReply reply={review.reply} />}
            <View className="-mx-3 mt-1 -mb-2 flex-row flex-wrap justify-between">
              <Button
                variant="link"
                size="sm"
                icon={Reply}
                onPress={() => setOpen({ dialog: "reply", review })}
              >
                {review.reply ? t`Edit reply` : t({ message: "Reply", context: "verb" })}
              </Button>
              <Button
                variant="ghost"
                size="sm"
                icon={Flag}
                onPress={() => setOpen({ dialog: "report", review })}
              >
                {t`Report`}
              </Button>
            </View>
          </ReviewCard>
        )}
      />
      {open?.dialog === "reply" && <ReplyDialog review={open.review} onClose={close} />}
      {open?.dialog === "report" && (
        <ReportDialog open onClose={close} targetType="review" targetId={open.review.id} />
      )}
    </>
  );
}
