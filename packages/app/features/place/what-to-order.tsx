import { DishRow } from "@dish/app/components/dishes/dish-row";
import { bestFirstWords } from "@dish/app/components/dishes/facts";
import { QueryView } from "@dish/app/components/page/query-view";
import { ShowMore } from "@dish/app/components/page/show-more";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listPlaceDishes } from "@dish/domain/dishes/endpoints";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

function NothingRated() {
  const { t } = useLingui();
  return (
    <View className="flex-row items-center gap-3 rounded-xl border border-border p-3">
      <IconDisc icon={Utensils} tone="teal" size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{t`No dish rated yet`}</Text>
        <Text variant="muted">{t`Be the first. A photo and some stars put this place on the map.`}</Text>
      </View>
    </View>
  );
}

export function WhatToOrder({ placeId, closed }: { placeId: string; closed: boolean }): ReactNode {
  const { t } = useLingui();
  const dishes = usePagedQuery(listPlaceDishes, { params: { id: placeId } }, { keepOffline: true });
  if (closed && dishes.items.length === 0) return null;
  const isReordered = dishes.items.some(
    (dish, at) => dish.avgRating > (dishes.items[at - 1]?.avgRating ?? 5),
  );
  return (
    <Section title={closed ? t`What it served` : t`What to order`}>
      <QueryView query={dishes} empty={<NothingRated />}>
        {() => dishes.items.map((dish) => <DishRow key={dish.id} dish={dish} atPlace />)}
      </QueryView>
      {isReordered && !closed && <Text variant="caption">{bestFirstWords()}</Text>}
      <ShowMore query={dishes} />
    </Section>
  );
}
