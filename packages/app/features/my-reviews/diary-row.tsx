import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { joinFacts } from "@dish/app/components/dishes/words";
import { formatDay } from "@dish/app/utils/format";
import type { DiarySummary, Visit } from "@dish/domain/reviews/visit";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { DiaryRow } from "./diary";
import { monthName, monthWords, stateWords, timeWords } from "./words";

function Tile({ visit, onPress }: { visit: Visit; onPress: () => void }) {
  const { t } = useLingui();
  const { dishName, placeName, rating } = visit;
  const state = stateWords(visit);
  const time = timeWords(visit);
  const isRefused = (visit.correction ?? visit).status === "rejected";
  return (
    <Pressable
      role="button"
      aria-label={joinFacts(
        dishName,
        state,
        t`Rated ${rating} out of 5`,
        time,
        placeName,
        formatDay(visit.eatenOn),
      )}
      onPress={onPress}
      className="min-w-0 flex-1 rounded-xl web:hover:opacity-90 active:opacity-70"
    >
      <DishPhoto of={visit} size="medium" className="mb-1 aspect-square w-full rounded-xl" />
      <Text variant="label" numberOfLines={1}>
        {dishName}
      </Text>
      <View className="flex-row items-center gap-1">
        {!state && <Star size={13} filled className="text-star" />}
        <Text variant="muted" className={isRefused ? "flex-1 text-destructive" : "flex-1"}>
          {state ?? joinFacts(String(rating), time)}
        </Text>
      </View>
    </Pressable>
  );
}

interface DiaryRowProps {
  row: DiaryRow;
  columns: number;
  /** Left out while the diary is filtered, when its counts would not be those of the tiles. */
  months: DiarySummary["months"] | undefined;
  onOpen: (visit: Visit) => void;
}

export function DiaryRowView({ row, columns, months, onOpen }: DiaryRowProps): ReactNode {
  const slots = Array.from({ length: columns }, (_, column) => ({
    column,
    visit: row.visits[column],
  }));
  const sum = months?.find(({ month }) => month === row.month);
  return (
    <View className="gap-2.5">
      {row.opensMonth && (
        <View className="mt-2 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Heading className="capitalize">{monthName(row.month)}</Heading>
          {sum && <Text variant="muted">{monthWords(sum)}</Text>}
        </View>
      )}
      <View className="flex-row gap-2">
        {slots.map(({ column, visit }) =>
          visit ? (
            <Tile key={visit.visitId} visit={visit} onPress={() => onOpen(visit)} />
          ) : (
            <View key={column} className="flex-1" />
          ),
        )}
      </View>
    </View>
  );
}
