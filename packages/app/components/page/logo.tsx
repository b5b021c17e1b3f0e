import { Text } from "@dish/ui/src/elements/text";
import { palettes } from "@dish/ui/src/theme/palettes";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

export const PRODUCT_NAME = "Dish Rating Social";

const BOWL =
  "M19 53h58a2 2 0 0 1 2 2.2C77.7 64.5 71.4 72 62 75.5V78a2 2 0 0 1-2 2H36a2 2 0 0 1-2-2v-2.5C24.6 72 18.3 64.5 17 55.2A2 2 0 0 1 19 53Z";
const STAR = "m48 17 4.6 9.4 10.4 1.5-7.5 7.3 1.8 10.3-9.3-4.9-9.3 4.9 1.8-10.3-7.5-7.3 10.4-1.5Z";

/** The app's icon, the same in light and dark, and its name. */
export function Logo(): ReactNode {
  const { primary, card, medal } = palettes.light;
  return (
    <View className="flex-row items-center gap-2">
      <Svg aria-hidden width={32} height={32} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={primary} />
        <Path d={BOWL} fill={card} />
        <Path d={STAR} fill={medal} stroke={medal} strokeWidth={3} strokeLinejoin="round" />
      </Svg>
      <Text variant="strong">{PRODUCT_NAME}</Text>
    </View>
  );
}
