import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import type { Dish } from "@dish/domain/dishes/dish";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

interface DishTileProps {
  dish: Pick<Dish, "name" | "photoUrl" | "thumbhash">;
  /** Who gave it what. */
  caption: string;
  onPress: () => void;
  className: string;
}

export function DishTile({ dish, caption, onPress, className }: DishTileProps): ReactNode {
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className={mergeClasses("rounded-lg web:hover:opacity-90 active:opacity-60", className)}
    >
      <DishPhoto of={dish} size="medium" className="mb-1 h-24 w-full" />
      <Text variant="label" numberOfLines={2}>
        {dish.name}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {caption}
      </Text>
    </Pressable>
  );
}
