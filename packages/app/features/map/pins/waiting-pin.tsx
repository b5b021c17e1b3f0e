import { pointsFrom } from "@dish/app/components/map/camera";
import { pinsOverlap } from "@dish/domain/dishes/dot-layout";
import { PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import type { WaitingPin as Waiting } from "@dish/domain/dishes/surroundings";
import type { Position } from "@dish/domain/geo/position";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FIXED_SIZE, PhotoPin } from "./photo-pin";

const WIDTH = 112;

interface WaitingPinProps {
  pin: Waiting;
  /** It steps to the left of any of these that stands on its spot. */
  pins: Position[];
  zoom: number;
}

export function WaitingPin({ pin, pins, zoom }: WaitingPinProps): ReactNode {
  const covered = pins.find((other) => pinsOverlap(other, pin, zoom));
  const x = covered ? pointsFrom({ ...pin, zoom }, covered).x - (WIDTH + PIN_SIZE.width) / 2 : 0;
  const { t } = useLingui();
  const { dishName, placeName } = pin;
  return (
    <PhotoPin
      of={pin}
      width={WIDTH}
      offset={{ x, y: 0 }}
      frameClassName="border-2 border-primary border-dashed p-px"
      label={t`${dishName} at ${placeName}: your review is being checked`}
      onPress={() => router.push("/my-reviews")}
    >
      <Text allowFontScaling={false} numberOfLines={1} className={`font-bold ${FIXED_SIZE}`}>
        {t({ message: "Being checked", context: "on a pin" })}
      </Text>
    </PhotoPin>
  );
}
