import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { DishRow } from "@dish/app/components/dishes/dish-row";
import { openDish } from "@dish/app/components/dishes/open-dish";
import { MeanRating } from "@dish/app/components/dishes/rating";
import { formatFigure } from "@dish/app/utils/format";
import type { Dish } from "@dish/domain/dishes/dish";
import type { Position } from "@dish/domain/geo/position";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { useRelatedDishes } from "./queries";

function DishTile({ dish }: { dish: Dish }) {
  const isLarge = useIsLargeText();
  return (
    <Pressable
      role="link"
      className={mergeClasses(
        "gap-1 web:hover:opacity-90 active:opacity-60",
        isLarge ? "w-52" : "w-32",
      )}
      onPress={() => openDish(dish)}
    >
      <DishPhoto of={dish} className="aspect-[4/3] w-full" />
      <View className="flex-row items-center gap-1">
        <MeanRating mean={dish.avgRating} />
        <Text variant="caption">{`(${formatFigure(dish.reviewCount)})`}</Text>
      </View>
      <Text numberOfLines={2} className="-mt-1 font-medium text-sm">
        {dish.name}
      </Text>
    </Pressable>
  );
}

/** Extras, so they take no room while loading, when there are none, or when they fail. */
export function Related({ dishId, from }: { dishId: string; from: Position }): ReactNode {
  const { t } = useLingui();
  const { here = [], elsewhere = [] } = useRelatedDishes(dishId).data ?? {};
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
            <DishRow key={other.id} dish={other} from={from} />
          ))}
        </Section>
      )}
    </>
  );
}
