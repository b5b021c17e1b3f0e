import { useColors } from "@dish/ui/src/theme/use-colors";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing, Platform, View } from "react-native";

const PIECES = Array.from({ length: 22 }, (_, index) => index);
const FLIGHT_MS = 1400;
const useNativeDriver = Platform.OS !== "web";

function Confetto(props: { index: number; flight: Animated.Value; color?: string }) {
  const { index, flight, color } = props;
  const angle = (index / PIECES.length) * 2 * Math.PI;
  const reach = 80 + (index % 3) * 34;
  const along = (outputRange: number[] | string[]) =>
    flight.interpolate({ inputRange: [0, 1], outputRange });
  const flying = {
    opacity: flight.interpolate({ inputRange: [0, 0.01, 0.7, 1], outputRange: [0, 1, 1, 0] }),
    transform: [
      { translateX: along([0, Math.cos(angle) * reach]) },
      { translateY: along([0, Math.sin(angle) * reach * 0.45 + 10]) },
      { rotate: along([`${index * 40}deg`, `${index * 40 + 300}deg`]) },
    ],
  };
  return (
    <Animated.View
      style={[
        { position: "absolute", width: 6, height: 11, borderRadius: 2, backgroundColor: color },
        flying,
      ]}
    />
  );
}

/** Its child springs in amid confetti. Under reduced motion the child is simply there. */
export function Burst({ children }: { children: ReactNode }): ReactNode {
  const { medal, primary, rose, indigo, green } = useColors();
  const colors = [medal, primary, rose, indigo, green];
  const [flight] = useState(() => new Animated.Value(0));
  const [scale] = useState(() => new Animated.Value(0.3));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const arrival = Animated.parallel([
      Animated.spring(scale, { toValue: 1, damping: 9, stiffness: 140, useNativeDriver }),
      Animated.timing(flight, { toValue: 1, duration: FLIGHT_MS, easing, useNativeDriver }),
    ]);
    void AccessibilityInfo.isReduceMotionEnabled().then((isCalm) =>
      isCalm ? scale.setValue(1) : arrival.start(),
    );
    return arrival.stop;
  }, [flight, scale]);

  return (
    <View className="h-40 items-center justify-center overflow-hidden">
      {PIECES.map((index) => (
        <Confetto key={index} index={index} flight={flight} color={colors[index % colors.length]} />
      ))}
      <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>
    </View>
  );
}
