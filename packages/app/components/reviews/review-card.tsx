import { RatingStars } from "@dish/app/components/dishes/rating";
import { formatDay } from "@dish/app/utils/format";
import type { Review } from "@dish/domain/reviews/review";
import { Badge } from "@dish/ui/src/elements/badge";
import { Card } from "@dish/ui/src/elements/card";
import { Text } from "@dish/ui/src/elements/text";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AuthorLink, DishLink } from "./review-links";
import { ReviewMenu } from "./review-menu";
import { ReviewPhoto } from "./review-photo";
import { priceAndTags, publicationWords } from "./words";

interface ReviewCardProps {
  review: Review;
  /** What the card is headed with: the author on a dish's page, the dish on a person's, both for an owner. */
  heading?: "author" | "dish" | "both";
  /** Drawn at the bottom of the card. */
  children?: ReactNode;
}

export function ReviewCard({ review, heading = "author", children }: ReviewCardProps): ReactNode {
  const { t } = useLingui();
  const { placeName } = review;
  const eaten = formatDay(review.eatenOn);
  const extras = priceAndTags(review);
  const publication = publicationWords(review);
  const isLarge = useIsLargeText();
  const text = review.text ? <Text>{review.text}</Text> : null;

  return (
    <Card role="article" className="gap-0 pt-1">
      <View className="-mr-2 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          {heading === "author" ? (
            <AuthorLink review={review} />
          ) : (
            <DishLink review={review} signed={heading === "both"} />
          )}
          {review.boostedUntil && <Badge label={t`Boosted · paid`} className="my-1 self-center" />}
          {review.status === "pending" && (
            <Badge
              tone="gold"
              icon={Hourglass}
              label={t`Visible once checked`}
              className="my-1 self-center"
            />
          )}
        </View>
        <ReviewMenu review={review} />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <RatingStars rating={review.rating} />
            <Text variant="muted">{t`Eaten ${eaten}`}</Text>
          </View>
          {!isLarge && text}
          {extras ? <Text variant="muted">{extras}</Text> : null}
          {publication ? <Text variant="caption">{publication}</Text> : null}
        </View>
        <ReviewPhoto review={review} />
      </View>
      {isLarge && text}
      {review.ownerReply ? (
        <View className="mt-3 gap-0.5 rounded-lg bg-muted px-3 py-2">
          <Text variant="label">{t`${placeName} replied`}</Text>
          <Text className="text-sm">{review.ownerReply}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
