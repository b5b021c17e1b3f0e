import { useColors } from "@dish/ui/src/theme/use-colors";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Stop } from "react-native-svg";

export function Medal({ icon: MedalIcon, size }: { icon: Icon; size: number }): ReactNode {
  const colors = useColors();
  const shine = useId().replace(/\W/g, "");
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={shine} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="white" stopOpacity={0.45} />
            <Stop offset="0.8" stopColor="white" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={colors.medal} />
        <Circle cx={50} cy={50} r={50} fill={`url(#${shine})`} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <MedalIcon size={size / 2} className="text-medal-foreground" />
      </View>
    </View>
  );
}
