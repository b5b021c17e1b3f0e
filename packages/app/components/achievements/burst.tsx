import { useColors } from "@dish/ui/src/theme/use-colors";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from "react-native-reanimated";

const PIECES = Array.from({ length: 22 }, (_, index) => index);
const FLIGHT_MS = 1400;

function Confetto({
  index,
  flight,
  color,
}: {
  index: number;
  flight: SharedValue<number>;
  color?: string;
}) {
  const angle = (index / PIECES.length) * 2 * Math.PI;
  const reach = 80 + (index % 3) * 34;
  const style = useAnimatedStyle(
    () => ({
      opacity: 1 - flight.value ** 6,
      transform: [
        { translateX: Math.cos(angle) * reach * flight.value },
        { translateY: (Math.sin(angle) * reach * 0.45 + 10 * flight.value) * flight.value },
        { rotate: `${index * 40 + flight.value * 300}deg` },
      ],
    }),
    [flight, angle, reach, index],
  );
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 6, height: 11, borderRadius: 2, backgroundColor: color },
        style,
      ]}
    />
  );
}

/** Its child springs in amid confetti. Under reduced motion the child is simply there. */
export function Burst({ children }: { children: ReactNode }): ReactNode {
  const calm = useReducedMotion();
  const { medal, primary, rose, indigo, green } = useColors();
  const colors = [medal, primary, rose, indigo, green];
  const flight = useSharedValue(0);
  const scale = useSharedValue(calm ? 1 : 0.3);
  const arrival = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }), [scale]);

  useEffect(() => {
    if (calm) return;
    scale.value = withSpring(1, { damping: 9, stiffness: 140, mass: 1 });
    flight.value = withTiming(1, { duration: FLIGHT_MS, easing: Easing.out(Easing.cubic) });
  }, [calm, flight, scale]);

  return (
    <View className="h-40 items-center justify-center overflow-hidden">
      {!calm &&
        PIECES.map((index) => (
          <Confetto
            key={index}
            index={index}
            flight={flight}
            color={colors[index % colors.length]}
          />
        ))}
      <Animated.View style={arrival}>{children}</Animated.View>
    </View>
  );
}
