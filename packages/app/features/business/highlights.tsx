import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { joinFacts, reviewCountWords } from "@dish/app/components/dishes/words";
import { PagedList } from "@dish/app/components/page/paged-list";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { formatRating } from "@dish/app/utils/format";
import { listBusinessDishes, type OwnedPlace, putHighlight } from "@dish/domain/business/endpoints";
import { allowances } from "@dish/domain/business/plans";
import { Text } from "@dish/ui/src/elements/text";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { NothingReviewed } from "./nothing-reviewed";
import { OfferHint } from "./offer-hint";

interface HighlightsProps {
  place: OwnedPlace;
  limit: number;
  /** Left out for a subscriber. */
  onSeeOffers?: () => void;
}

export function Highlights({ place, limit, onSeeOffers }: HighlightsProps): ReactNode {
  const { t } = useLingui();
  const dishes = usePagedQuery(listBusinessDishes, { params: { id: place.id } });
  const highlight = useApiMutation(putHighlight);
  const used = place.highlightCount;
  const most = allowances.subscribed.highlights;

  const header = (
    <View className="gap-2 pb-4">
      <View>
        <Text variant="strong">{t`${used} of ${limit} highlights in use`}</Text>
        <Text variant="muted">{t`A highlighted dish gets a badge. Its rating and its rank stay the same.`}</Text>
      </View>
      {onSeeOffers && used >= limit && (
        <OfferHint message={t`Subscribers highlight ${most} dishes.`} onPress={onSeeOffers} />
      )}
    </View>
  );
  return (
    <PagedList
      query={dishes}
      empty={<NothingReviewed />}
      ListHeaderComponent={header}
      renderItem={(dish) => (
        <View className="flex-row items-center gap-3">
          <DishPhoto of={dish} className="h-14 w-14" />
          <View className="flex-1">
            <Switch
              label={dish.name}
              hint={
                dish.retired
                  ? t`No longer served`
                  : joinFacts(
                      dish.reviewCount > 0 && `★ ${formatRating(dish.avgRating)}`,
                      reviewCountWords(dish.reviewCount),
                    )
              }
              checked={dish.highlighted}
              onCheckedChange={(highlighted) =>
                highlight.mutate({ params: { id: dish.id }, body: { highlighted } })
              }
            />
          </View>
        </View>
      )}
    />
  );
}
