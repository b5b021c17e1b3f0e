import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { getDishStatistics, listBusinessDishes } from "@dish/domain/business/endpoints";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { ScrollView } from "react-native";
import { NothingReviewed } from "./nothing-reviewed";
import { OfferHint } from "./offer-hint";
import { WeekByWeek } from "./week-by-week";

const SKELETON = <Skeleton className="h-80" />;

function DishStatistics({ dishId }: { dishId: string }) {
  const query = useApiQuery(getDishStatistics, { params: { id: dishId } });
  return (
    <QueryView query={query} skeleton={SKELETON}>
      {(statistics) => <WeekByWeek statistics={statistics} />}
    </QueryView>
  );
}

interface StatisticsProps {
  placeId: string;
  /** Left out for a subscriber. */
  onSeeOffers?: () => void;
}

/** One dish at a time, since a place has no score of its own. */
export function Statistics({ placeId, onSeeOffers }: StatisticsProps): ReactNode {
  const { t } = useLingui();
  const dishes = usePagedQuery(listBusinessDishes, { params: { id: placeId } });
  const [chosenId, setChosenId] = useState<string>();
  const dishId = chosenId ?? dishes.items[0]?.id;

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-6">
      <QueryView query={dishes} skeleton={SKELETON} empty={<NothingReviewed />}>
        {() => (
          <>
            <ChipRow label={t`Dish`} className="-mx-4">
              {dishes.items.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  selected={id === dishId}
                  onPress={() => setChosenId(id)}
                />
              ))}
              {dishes.hasNextPage && <Chip label={t`Show more`} onPress={dishes.loadMore} />}
            </ChipRow>
            {dishId && <DishStatistics dishId={dishId} />}
            {onSeeOffers && (
              <OfferHint message={t`Subscribers see 12 months.`} onPress={onSeeOffers} />
            )}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
