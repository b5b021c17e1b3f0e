import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { RatingStars } from "@dish/app/components/dishes/rating";
import { formatDay, formatInstant } from "@dish/app/utils/format";
import type { Review } from "@dish/domain/reviews/review";
import { Badge } from "@dish/ui/src/elements/badge";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Check } from "@dish/ui/src/icons/check";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { DiaryRow } from "./diary";

function Tile({ review, onPress }: { review: Review; onPress: () => void }) {
  const { t } = useLingui();
  const states = {
    approved: { tone: "green", icon: Check, label: t`Published` },
    pending: {
      tone: "gold",
      icon: Hourglass,
      label: t({ message: "Visible once checked", context: "on a small photo" }),
    },
    rejected: { tone: "warning", icon: CircleAlert, label: t`Not published` },
  } as const;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-1 gap-0.5 rounded-xl web:hover:opacity-90 active:opacity-70"
    >
      <View className="mb-1.5">
        <DishPhoto
          of={review}
          size="medium"
          className="aspect-square rounded-xl border border-border"
        />
        <View className="absolute inset-x-1.5 bottom-1.5">
          <Badge {...states[review.status]} />
        </View>
      </View>
      <Text variant="strong" numberOfLines={2} className="leading-5">
        {review.dishName}
      </Text>
      <Text variant="muted" numberOfLines={1}>
        {review.placeName}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <RatingStars rating={review.rating} />
        <Text variant="caption">{formatDay(review.eatenOn)}</Text>
      </View>
      {review.rejectionReason ? (
        <Text numberOfLines={3} className="text-destructive text-sm">
          {review.rejectionReason}
        </Text>
      ) : null}
    </Pressable>
  );
}

interface DiaryRowProps {
  row: DiaryRow;
  columns: number;
  onOpen: (review: Review) => void;
}

export function DiaryRowView({ row, columns, onOpen }: DiaryRowProps): ReactNode {
  const slots = Array.from({ length: columns }, (_, column) => ({
    column,
    review: row.reviews[column],
  }));
  return (
    <View className="gap-3">
      {row.opensMonth && (
        <Heading className="capitalize">
          {formatInstant(`${row.month}-15T12:00:00Z`, { month: "long", year: "numeric" })}
        </Heading>
      )}
      <View className="flex-row gap-3">
        {slots.map(({ column, review }) =>
          review ? (
            <Tile key={review.id} review={review} onPress={() => onOpen(review)} />
          ) : (
            <View key={column} className="flex-1" />
          ),
        )}
      </View>
    </View>
  );
}
