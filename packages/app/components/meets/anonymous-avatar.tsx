import { useColors } from "@dish/ui/src/theme/use-colors";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

/** A blurred figure that is nobody's. Its colour comes from the seat's place at the table alone. */
export function AnonymousAvatar({ place, size }: { place: number; size: number }): ReactNode {
  const { gold, indigo, rose, teal } = useColors();
  const color = [gold, indigo, rose, teal][place % 4];
  const haze = useId().replace(/\W/g, "");
  return (
    <View className="overflow-hidden rounded-full bg-secondary">
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={haze}>
            <Stop offset="0.3" stopColor={color} stopOpacity={0.55} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={color} opacity={0.2} />
        <Circle cx={50} cy={38} r={36} fill={`url(#${haze})`} />
        <Circle cx={50} cy={104} r={56} fill={`url(#${haze})`} />
      </Svg>
    </View>
  );
}
