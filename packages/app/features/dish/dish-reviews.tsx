import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import { ReviewCard } from "@dish/app/components/reviews/review-card";
import { useAccount } from "@dish/app/provider/session/hooks";
import type { Review } from "@dish/domain/reviews/review";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { Rocket } from "@dish/ui/src/icons/rocket";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useDishReviews } from "./queries";

/** Few enough that what follows the reviews is still found. */
const SHOWN_AT_FIRST = 3;

function BoostButton({ review }: { review: Review }) {
  const { t } = useLingui();
  const isOwn = useAccount().id === review.authorId;
  if (!isOwn || review.status !== "approved" || review.boostedUntil) return null;
  return (
    <Button
      variant="link"
      size="sm"
      icon={Rocket}
      className="-mb-2 -ml-3 self-start"
      onPress={() => router.push(`/shop?reviewId=${review.id}`)}
    >
      {t`Boost my review`}
    </Button>
  );
}

export function DishReviews({ dishId }: { dishId: string }): ReactNode {
  const { t } = useLingui();
  const reviews = useDishReviews(dishId);
  const [isOpened, setOpened] = useState(false);
  // What waits for its author, or was paid to be on top, is never cut.
  const shown = reviews.items.filter(
    ({ status, boostedUntil }, index) =>
      isOpened || index < SHOWN_AT_FIRST || status !== "approved" || boostedUntil,
  );
  const isCut = shown.length < reviews.items.length;
  return (
    <Section
      title={t`Reviews`}
      aside={<Text variant="caption">{t`Newest first · checked before publishing`}</Text>}
    >
      <QueryView
        query={reviews}
        skeleton={<SkeletonRows count={2} />}
        empty={<Text variant="muted">{t`No review to show yet. Yours could be the next.`}</Text>}
      >
        {() => (
          <>
            {shown.map((review) => (
              <ReviewCard key={review.id} review={review}>
                <BoostButton review={review} />
              </ReviewCard>
            ))}
            <ShowMore
              query={
                isCut ? { ...reviews, hasNextPage: true, loadMore: () => setOpened(true) } : reviews
              }
            />
          </>
        )}
      </QueryView>
    </Section>
  );
}
