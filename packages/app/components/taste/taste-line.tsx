import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import type { Taste } from "@dish/domain/taste/taste";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { bothLovedWords, tasteWords } from "./words";

/** For a person's card: a dish that both loved, and what the comparison rests on. */
export function TasteLine({ taste }: { taste: Taste }): ReactNode {
  useLingui();
  const [dish] = taste.loved;
  const { title, message } = tasteWords(taste);
  const basis = <Text variant="muted">{taste.basis === "none" ? title : message}</Text>;
  if (!dish) return basis;
  return (
    <View className="flex-row items-center gap-3">
      <DishPhoto of={dish} className="h-10 w-10" />
      <View className="flex-1">
        <Text className="text-sm">{bothLovedWords(dish.name, taste.lovedCount - 1)}</Text>
        {basis}
      </View>
    </View>
  );
}
