import { cuisineName } from "@dish/app/components/cuisines/names";
import { DishRow } from "@dish/app/components/dishes/dish-row";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listPlaceDishes } from "@dish/domain/dishes/endpoints";
import { getPlace } from "@dish/domain/places/endpoints";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlaceFooter, PlaceHeader } from "./place-details";

export function PlaceScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = useApiQuery(getPlace, { params: { id } }, { keepOffline: true });
  const dishes = usePagedQuery(listPlaceDishes, { params: { id } }, { keepOffline: true });
  const empty = (
    <EmptyState icon={Utensils} title={t`No dishes yet`} message={t`Be the first to rate one.`} />
  );
  return (
    <Page title={place.data?.name ?? t`Place`}>
      <QueryView query={place}>
        {(shown) => (
          <View className="gap-3">
            <PlaceHeader place={shown} />
            <QueryView query={dishes} empty={empty}>
              {() =>
                dishes.items.map((dish) => (
                  <DishRow key={dish.id} dish={dish} subtitle={cuisineName(dish.cuisine)} />
                ))
              }
            </QueryView>
            <ShowMore query={dishes} />
            <PlaceFooter place={shown} />
          </View>
        )}
      </QueryView>
    </Page>
  );
}
