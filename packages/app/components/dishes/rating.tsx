import { formatRating } from "@dish/app/utils/format";
import { Stars } from "@dish/ui/src/elements/stars";
import { Text } from "@dish/ui/src/elements/text";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

/** A dish's mean: one star and its figure. */
export function MeanRating({ mean }: { mean: number }): ReactNode {
  const { t } = useLingui();
  const rating = formatRating(mean);
  return (
    <View
      accessible
      role="img"
      aria-label={t`Rated ${rating} out of 5`}
      className="flex-row items-center gap-1"
    >
      <Star size={14} filled className="text-star" />
      <Text variant="strong">{rating}</Text>
    </View>
  );
}

/** One review's stars. */
export function RatingStars({ rating, size }: { rating: number; size?: number }): ReactNode {
  const { t } = useLingui();
  return <Stars value={rating} size={size} label={t`Rated ${rating} out of 5`} />;
}
