import { friendRatingWords } from "@dish/app/components/dishes/facts";
import { DishTile } from "@dish/app/components/taste/dish-tile";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listFriendsMeals } from "@dish/domain/people/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FlatList } from "react-native";

/** It draws nothing until a friend has published a review. */
export function RecentMeals(): ReactNode {
  const { t } = useLingui();
  const meals = usePagedQuery(listFriendsMeals);
  if (meals.items.length === 0) return null;
  return (
    <Section
      title={t`Recent meals`}
      className="gap-1"
      aside={
        <Button
          variant="link"
          size="sm"
          className="-mr-3"
          onPress={() => router.navigate("/?by=friends&fit=true")}
        >
          {t`On the map`}
        </Button>
      }
    >
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
        data={meals.items}
        onEndReached={meals.loadMore}
        renderItem={({ item: { author, rating, dishId, dishName, ...photo } }) => (
          <DishTile
            dish={{ ...photo, name: dishName }}
            caption={author ? friendRatingWords({ ...author, rating }) : ""}
            onPress={() => router.push(`/dish/${dishId}`)}
            className="w-32"
          />
        )}
      />
    </Section>
  );
}
