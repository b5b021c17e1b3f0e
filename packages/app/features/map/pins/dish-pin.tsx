import { openDish } from "@dish/app/components/dishes/open-dish";
import { reviewCountWords } from "@dish/app/components/dishes/words";
import { MapMarker } from "@dish/app/features/map/canvas/map-marker";
import { formatRating } from "@dish/app/utils/format";
import type { Pin } from "@dish/domain/dishes/dish";
import { PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import { Text } from "@dish/ui/src/elements/text";
import { Star } from "@dish/ui/src/icons/star";
import { Users } from "@dish/ui/src/icons/users";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { FIXED_SIZE, PhotoPin } from "./photo-pin";

const BADGE = { width: 48, height: 44 };
const BADGE_OFFSET = { x: 24, y: -33 };

/** Hermes has no compact notation, and a pin has room for three characters. */
function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 100_000 ? `${Math.floor(count / 1000)}k` : "99k";
}

function MeetMark() {
  return (
    <View className="absolute top-0 left-1 h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-foreground">
      <Users size={12} className="text-background" />
    </View>
  );
}

const Body = memo(function Body({ pin }: { pin: Pin }) {
  const { t } = useLingui();
  const { name, placeName } = pin;
  const rating = formatRating(pin.avgRating);
  const reviews = reviewCountWords(pin.reviewCount);
  const dish = t`${name} at ${placeName}, rated ${rating} from ${reviews}`;
  return (
    <PhotoPin
      of={pin}
      width={PIN_SIZE.width}
      label={pin.meetComing ? t`${dish}. A meet is coming here` : dish}
      mark={pin.meetComing && <MeetMark />}
      onPress={() => openDish(pin)}
    >
      <Star size={12} filled className="text-star" />
      <Text allowFontScaling={false} className={`font-bold ${FIXED_SIZE}`}>
        {rating}
      </Text>
      <Text allowFontScaling={false} variant="caption" className={FIXED_SIZE}>
        {`(${shortCount(pin.reviewCount)})`}
      </Text>
    </PhotoPin>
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
      layer={4}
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
      <Body
        key={`${pin.photoUrl} ${pin.avgRating} ${pin.reviewCount} ${pin.meetComing}`}
        pin={pin}
      />
      {pin.more > 0 && <MoreBadge key={pin.more} pin={pin} onMore={onMore} />}
    </>
  );
}
