import { cuisineName } from "@dish/app/components/cuisines/names";
import { usePosition } from "@dish/app/components/location/use-position";
import type { Dish } from "@dish/domain/dishes/dish";
import type { Position } from "@dish/domain/geo/position";
import { Text } from "@dish/ui/src/elements/text";
import { Award } from "@dish/ui/src/icons/award";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { DishPhoto } from "./dish-photo";
import { dishFacts } from "./facts";
import { openDish } from "./open-dish";
import { PlaceLine } from "./place-line";
import { MeanRating } from "./rating";
import { distanceWords, reviewCountWords } from "./words";

interface DishRowProps {
  dish: Dish;
  /** Where the distance is measured from. The device's position, unless told. */
  from?: Position;
  /** Among the dishes of one place: its price and what is said of it stand in for the place. */
  atPlace?: boolean;
  /** In place of the place and its distance. */
  subtitle?: string;
  /** Why it is listed: a line of its own, in place of the number of reviews. */
  reason?: string;
  /** In place of opening the dish. */
  onPress?: () => void;
  className?: string;
}

export const DishRow = memo(function DishRow({
  dish,
  from,
  atPlace,
  subtitle,
  reason,
  onPress,
  className,
}: DishRowProps): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  const facts = dishFacts(dish);
  const inPlaceOfPlace = atPlace ? facts || cuisineName(dish.cuisine) : subtitle;
  const distance = inPlaceOfPlace === undefined ? distanceWords(from ?? position, dish) : null;
  const showsFacts = !atPlace && !reason && facts !== "";
  const isLarge = useIsLargeText();
  const rating = dish.reviewCount > 0 && <MeanRating mean={dish.avgRating} />;
  return (
    <Pressable
      role={onPress ? "button" : "link"}
      onPress={onPress ?? (() => openDish(dish))}
      className={mergeClasses(
        "flex-row items-center gap-3 rounded-lg web:hover:opacity-90 active:opacity-60",
        isLarge && "items-start py-1",
        className,
      )}
    >
      <DishPhoto of={dish} className="h-14 w-14" />
      <View className={mergeClasses("flex-1", !reason && !showsFacts && "gap-0.5")}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 flex-row items-center gap-1">
            <Text variant="strong" numberOfLines={isLarge ? 3 : 2} className="shrink leading-5">
              {dish.name}
            </Text>
            {dish.highlighted && (
              <View accessible role="img" aria-label={t`Highlighted`}>
                <Award size={16} className="text-teal" />
              </View>
            )}
          </View>
          {!isLarge && rating}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <PlaceLine
            name={inPlaceOfPlace ?? dish.placeName}
            distance={distance}
            className={isLarge ? "w-full" : "shrink grow basis-40"}
          />
          {isLarge && rating}
          {reason ? null : (
            <Text variant="caption">
              {dish.retired ? t`No longer served` : reviewCountWords(dish.reviewCount)}
            </Text>
          )}
        </View>
        {reason ? (
          <Text variant="caption" className="font-medium text-gold">
            {reason}
          </Text>
        ) : null}
        {showsFacts && (
          <Text variant="caption" numberOfLines={isLarge ? 3 : 1}>
            {facts}
          </Text>
        )}
      </View>
    </Pressable>
  );
});
