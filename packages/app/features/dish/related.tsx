import type { Dish, DishDetail } from "@dish/domain/dishes/dish";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { MeanRating } from "../../components/rating";
import { formatNumber } from "../../utils/format";
import { DishPhoto } from "./dish-photo";
import { DishRow } from "./dish-row";
import type { DishQueries } from "./queries";

function DishTile({ dish }: { dish: Dish }) {
  return (
    <Pressable
      role="link"
      className="w-32 gap-1 web:hover:opacity-80 active:opacity-60"
      onPress={() => router.push(`/dish/${dish.id}`)}
    >
      <DishPhoto of={dish} className="h-24 w-32" />
      <View className="flex-row items-center gap-1">
        <MeanRating mean={dish.avgRating} />
        <Text variant="caption">{`(${formatNumber(dish.reviewCount)})`}</Text>
      </View>
      <Text numberOfLines={2} className="-mt-1 font-medium text-sm">
        {dish.name}
      </Text>
    </Pressable>
  );
}

/** Extras, so they take no room while loading, when there are none, or when they fail. */
export function Related({
  dish,
  related,
}: { dish: DishDetail } & Pick<DishQueries, "related">): ReactNode {
  const { t } = useLingui();
  const { here = [], elsewhere = [] } = related.data ?? {};
  return (
    <>
      {here.length > 0 && (
        <Section title={t`Also good here`}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            className="-mx-4"
            contentContainerClassName="gap-3 px-4"
          >
            {here.map((other) => (
              <DishTile key={other.id} dish={other} />
            ))}
          </ScrollView>
        </Section>
      )}
      {elsewhere.length > 0 && (
        <Section
          title={t`The same dish nearby`}
          aside={<Text variant="caption">{t`Distances from this place`}</Text>}
        >
          {elsewhere.map((other) => (
            <DishRow key={other.id} dish={other} from={dish} />
          ))}
        </Section>
      )}
    </>
  );
}
