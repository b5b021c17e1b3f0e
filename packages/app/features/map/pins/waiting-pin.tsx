import { PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import type { WaitingPin as Waiting } from "@dish/domain/dishes/surroundings";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { FIXED_SIZE, PhotoPin } from "./photo-pin";

const BESIDE = { x: -PIN_SIZE.width, y: 0 };

/** `isBeside` moves it off another pin that stands on its spot. */
export function WaitingPin({ pin, isBeside }: { pin: Waiting; isBeside: boolean }): ReactNode {
  const { t } = useLingui();
  const { dishName, placeName } = pin;
  return (
    <PhotoPin
      of={pin}
      width={112}
      offset={isBeside ? BESIDE : undefined}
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
