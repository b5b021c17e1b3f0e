import { cuisineName } from "@dish/app/components/cuisines/names";
import {
  distanceWords,
  joinFacts,
  reviewCountWords,
  starWords,
} from "@dish/app/components/dishes/words";
import { usePosition } from "@dish/app/components/location/use-position";
import { formatRating } from "@dish/app/utils/format";
import { Badge } from "@dish/ui/src/elements/badge";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Award } from "@dish/ui/src/icons/award";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { ShownDish } from "./queries";

const STARS_DOWNWARD = [5, 4, 3, 2, 1];

function Spread({ dish: { spread, reviewCount } }: { dish: ShownDish }) {
  const rows = STARS_DOWNWARD.map((stars) => ({ stars, count: spread?.[stars - 1] ?? 0 }));
  const label = rows.map(({ stars, count }) => `${starWords(stars)}: ${count}`).join(", ");
  return (
    <View accessible role="img" aria-label={label} aria-hidden={!spread} className="flex-1">
      {rows.map(({ stars, count }) => (
        <View key={stars} className="flex-row items-center gap-1.5">
          <Text variant="caption" className="min-w-2 text-[11px] leading-[13px]">
            {stars}
          </Text>
          <View className="h-[7px] flex-1 overflow-hidden rounded-full bg-muted">
            <View
              className="h-full rounded-full bg-star"
              style={{ width: `${(100 * count) / reviewCount}%` }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

export function Summary({ dish }: { dish: ShownDish }): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Heading level={1} className="shrink">
          {dish.name}
        </Heading>
        {dish.highlighted && (
          <Badge tone="teal" icon={Award} label={t`Highlighted`} className="self-center" />
        )}
      </View>
      <Pressable
        role="link"
        className="-mt-2 min-h-11 max-w-full flex-row items-center gap-0.5 self-start py-2 active:opacity-60"
        onPress={() => router.push(`/place/${dish.placeId}`)}
      >
        <Text variant="muted" className="shrink">
          <Text className="font-medium text-sm text-teal">{dish.placeName}</Text>
          {` · ${joinFacts(cuisineName(dish.cuisine), distanceWords(position, dish))}`}
        </Text>
        <ChevronRight size={16} className="text-muted-foreground" />
      </Pressable>
      {dish.reviewCount > 0 && (
        <View className="flex-row items-center gap-5">
          <View className="items-center">
            <Text className="font-bold text-[40px] leading-[46px]">
              {formatRating(dish.avgRating)}
            </Text>
            <Text variant="muted">{reviewCountWords(dish.reviewCount)}</Text>
          </View>
          <Spread dish={dish} />
        </View>
      )}
    </View>
  );
}
