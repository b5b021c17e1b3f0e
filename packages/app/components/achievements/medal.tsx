import { useColors } from "@dish/ui/src/theme/use-colors";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { scalloped } from "./scalloped";

/** The rank from which a medal has each ornament. Above `enamel`, each rank adds a sparkle. */
const FROM = { ring: 2, rosette: 3, ribbons: 4, enamel: 5 };

const DISC = "M50 5a45 45 0 1 0 0 90a45 45 0 1 0 0-90z";
const ROSETTE = scalloped(14, 42);
const RIBBONS = "M20 62 1 88l13-1 3 13 22-26zM80 62l19 26-13-1-3 13-22-26z";
const SPARKLES = ["M89 0", "M11 0", "M50 78"].map(
  (top) => `${top}q2 9 11 11-9 2-11 11-2-9-11-11 9-2 11-11z`,
);

interface MedalProps {
  icon: Icon;
  size: number;
  rank?: number;
  /** Drawn in grey, as what it will be. */
  locked?: boolean;
}

export function Medal({ icon: MedalIcon, size, rank = 1, locked = false }: MedalProps): ReactNode {
  const colors = useColors();
  const shine = useId().replace(/\W/g, "");
  const [metal, ink, ribbon] = locked
    ? [colors.secondary, colors.input, colors.input]
    : [colors.medal, colors["medal-foreground"], colors.primary];
  const outline = rank >= FROM.rosette ? ROSETTE : DISC;
  const isEnamelled = rank >= FROM.enamel && !locked;
  const iconColor = isEnamelled ? "text-medal" : "text-medal-foreground";
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={shine} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="white" stopOpacity={0.45} />
            <Stop offset="0.8" stopColor="white" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {rank >= FROM.ribbons && <Path d={RIBBONS} fill={ribbon} />}
        <Path d={outline} fill={metal} />
        {!locked && <Path d={outline} fill={`url(#${shine})`} />}
        {rank >= FROM.ring && (
          <Circle
            cx={50}
            cy={50}
            r={35}
            fill={isEnamelled ? ink : "none"}
            stroke={ink}
            strokeOpacity={0.45}
            strokeWidth={2}
          />
        )}
        {SPARKLES.slice(0, Math.max(0, rank - FROM.enamel)).map((sparkle) => (
          <Path key={sparkle} d={sparkle} fill={ribbon} />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <MedalIcon size={size * 0.44} className={locked ? "text-muted-foreground" : iconColor} />
      </View>
    </View>
  );
}
