import { coinsInWords } from "@dish/app/components/coins/words";
import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { QueryView } from "@dish/app/components/page/query-view";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { formatDate } from "@dish/app/utils/format";
import { BOOST_DAYS, coinPrices } from "@dish/domain/coins/prices";
import { getReview, listPersonReviews } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Rocket } from "@dish/ui/src/icons/rocket";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { SpendDialog } from "./spend-dialog";

function ReviewChoice({ review, onPress }: { review: Review; onPress: () => void }) {
  const { t } = useLingui();
  const lastDay = review.boostedUntil && formatDate(review.boostedUntil);
  return (
    <ListItem
      title={review.dishName}
      subtitle={lastDay ? t`Boosted until ${lastDay}` : review.placeName}
      leading={<DishPhoto of={review} size="small" className="h-12 w-12" />}
      onPress={lastDay ? undefined : onPress}
    />
  );
}

function PublishedReviews({ onChoose }: { onChoose: (review: Review) => void }) {
  const { t } = useLingui();
  const reviews = usePagedQuery(listPersonReviews, { params: { id: useAccount().id } });
  const empty = (
    <EmptyState
      icon={Rocket}
      title={t`Nothing to boost yet`}
      message={t`Rate a dish. Once your review is published, you can boost it here.`}
    />
  );
  return (
    <QueryView query={reviews} empty={empty}>
      {() => (
        <View>
          {reviews.items.map((review) => (
            <ReviewChoice key={review.id} review={review} onPress={() => onChoose(review)} />
          ))}
          {reviews.hasNextPage && (
            <Button variant="link" loading={reviews.isFetchingNextPage} onPress={reviews.loadMore}>
              {t`Show older reviews`}
            </Button>
          )}
        </View>
      )}
    </QueryView>
  );
}

export function BoostSection(): ReactNode {
  const { t } = useLingui();
  // A dish's Boost button names the review, which opens its dialog until that is first closed.
  const { reviewId = "" } = useLocalSearchParams<{ reviewId?: string }>();
  const named = useApiQuery(getReview, { params: { id: reviewId } }, { enabled: reviewId !== "" });
  const [chosen, setStep] = useState<"choosing" | "closed" | Review>();
  const step = chosen ?? named.data;
  const close = () => setStep("closed");
  const price = coinsInWords(coinPrices.boost);
  const effect = t`Pins your review to the top of its dish for ${BOOST_DAYS} days, labelled as paid. The dish’s rating does not change.`;

  return (
    <Section title={t`Boost a review`}>
      <Text variant="muted">{effect}</Text>
      <Button variant="outline" icon={Rocket} onPress={() => setStep("choosing")}>
        {t`Boost review · ${price}`}
      </Button>
      <Dialog open={step === "choosing"} onClose={close} title={t`Which review?`}>
        <PublishedReviews onChoose={setStep} />
      </Dialog>
      {typeof step === "object" && (
        <SpendDialog
          order={{ kind: "boost", refId: step.id }}
          coins={coinPrices.boost}
          title={step.dishName}
          description={effect}
          done={t`Your review is boosted`}
          onClose={close}
        />
      )}
    </Section>
  );
}
