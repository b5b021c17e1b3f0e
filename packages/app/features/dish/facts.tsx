import {
  asSentence,
  dinersSayWords,
  friendRatingWords,
  ownRatingWords,
  usualPriceWords,
} from "@dish/app/components/dishes/facts";
import { OpeningBadge } from "@dish/app/components/places/opening-badge";
import { Badge } from "@dish/ui/src/elements/badge";
import { Text } from "@dish/ui/src/elements/text";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ShownDish } from "./queries";

/** Whether it can be had now, for how much, and who one knows has had it. */
export function Facts({ dish }: { dish: ShownDish }): ReactNode {
  const { t } = useLingui();
  const opening = dish.retired ? null : dish.opening;
  const price = usualPriceWords(dish.usualPrice);
  const said = dinersSayWords(dish.tags);
  const known = [...dish.friendRatings.map(friendRatingWords), ownRatingWords(dish.ownRating) ?? []]
    .flat()
    .join(" · ");
  return (
    <>
      {opening || price || said ? (
        <View className="gap-1">
          <View className="flex-row flex-wrap gap-1.5">
            <OpeningBadge opening={opening ?? null} />
            {price ? <Badge label={price} /> : null}
            {said ? <Badge label={asSentence(said)} /> : null}
          </View>
          {dish.tags.some((tag) => tag !== "spicy") && (
            <Text variant="caption">{t`Not a guarantee. With an allergy, ask the restaurant.`}</Text>
          )}
        </View>
      ) : null}
      {known ? (
        <View className="flex-row items-center gap-2">
          <Users size={16} className="text-teal" />
          <Text className="flex-1 text-sm">
            {dish.friendRatings.length > 0 ? known : asSentence(known)}
          </Text>
        </View>
      ) : null}
    </>
  );
}
