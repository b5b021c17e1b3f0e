import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { openDish } from "@dish/app/components/dishes/open-dish";
import { reviewCountWords } from "@dish/app/components/dishes/words";
import { MapMarker } from "@dish/app/features/map/canvas/map-marker";
import { formatRating } from "@dish/app/utils/format";
import type { Pin } from "@dish/domain/dishes/dish";
import { Text } from "@dish/ui/src/elements/text";
import { Star } from "@dish/ui/src/icons/star";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode, useState } from "react";
import { View } from "react-native";

const BODY = { width: 84, height: 80 };
const BADGE = { width: 48, height: 44 };
const BADGE_OFFSET = { x: 24, y: -33 };
/** Pins are spaced for their size, so their figures do not grow with large text. */
const FIXED_SIZE = "text-[12px] leading-[16px]";

/** Hermes has no compact notation, and a pin has room for three characters. */
function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 100_000 ? `${Math.floor(count / 1000)}k` : "99k";
}

const Body = memo(function Body({ pin }: { pin: Pin }) {
  const { t } = useLingui();
  const [isDrawn, setDrawn] = useState(!pin.photoUrl);
  const { name, placeName } = pin;
  const rating = formatRating(pin.avgRating);
  const reviews = reviewCountWords(pin.reviewCount);
  return (
    <MapMarker
      position={pin}
      size={BODY}
      layer={2}
      label={t`${name} at ${placeName}, rated ${rating} from ${reviews}`}
      isDrawn={isDrawn}
      onPress={() => openDish(pin)}
    >
      <View className="w-full items-center pt-1">
        <View className="rounded-2xl border border-border bg-card p-0.5 shadow-md">
          <DishPhoto
            of={pin}
            className="h-[52px] w-[52px] rounded-[13px]"
            onLoad={() => setDrawn(true)}
          />
        </View>
        <View className="-mt-2 h-[22px] flex-row items-center gap-0.5 rounded-full border border-border bg-card px-1.5 shadow-md">
          <Star size={12} filled className="text-star" />
          <Text allowFontScaling={false} className={`font-bold ${FIXED_SIZE}`}>
            {rating}
          </Text>
          <Text allowFontScaling={false} variant="caption" className={FIXED_SIZE}>
            {`(${shortCount(pin.reviewCount)})`}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
});

interface DishPinProps {
  pin: Pin;
  onMore: (pin: Pin) => void;
}

function MoreBadge({ pin, onMore }: DishPinProps) {
  const { t } = useLingui();
  const { more, placeName } = pin;
  const dishes = plural(more, { one: "# more dish", other: "# more dishes" });
  return (
    <MapMarker
      position={pin}
      size={BADGE}
      offset={BADGE_OFFSET}
      layer={3}
      label={pin.onePlace ? t`${dishes} at ${placeName}` : t`${dishes} around ${placeName}`}
      onPress={() => onMore(pin)}
    >
      <View className="w-full flex-1 items-center justify-center">
        <View className="rounded-full border-2 border-card bg-primary px-1.5 py-0.5">
          <Text
            allowFontScaling={false}
            className={`font-bold text-primary-foreground ${FIXED_SIZE}`}
          >
            {`+${shortCount(more)}`}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
}

/**
 * Two markers, because a phone's map cannot tell which part of one was tapped. Each is keyed by
 * what it shows, because a marker that has been frozen is only drawn again if it is replaced.
 */
export function DishPin({ pin, onMore }: DishPinProps): ReactNode {
  return (
    <>
      <Body key={`${pin.photoUrl} ${pin.avgRating} ${pin.reviewCount}`} pin={pin} />
      {pin.more > 0 && <MoreBadge key={pin.more} pin={pin} onMore={onMore} />}
    </>
  );
}
