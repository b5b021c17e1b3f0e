import { Logo } from "@dish/app/components/page/logo";
import { Text } from "@dish/ui/src/elements/text";
import { Star } from "@dish/ui/src/icons/star";
import { useColors } from "@dish/ui/src/theme/use-colors";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Pizza, Ramen, Shakshuka } from "./drawn-dishes";

const AVENUES = "M-10 60 370 120M70-10l50 240M260-10 190 230M-10 190 370 20";
const LANES =
  "M-10 20 370 70M-10 110l380 60M20-10l40 240M140-10l30 240M330-10l-50 240M200-10l-60 110M290 90l80 110";
const RIVER = "M-20 130c70-20 110 30 180 45s130-10 220 40";

function Pin(props: { rating: number; className: string; children: ReactNode }) {
  const { i18n } = useLingui();
  return (
    <View className={`absolute items-center ${props.className}`}>
      <View className="rounded-2xl bg-card p-1 shadow-md">
        <View className="h-20 w-20 overflow-hidden rounded-xl">{props.children}</View>
      </View>
      <View className="-mt-3 flex-row items-center gap-1 rounded-full bg-card px-2 py-0.5 shadow-md">
        <Star size={13} filled className="text-star" />
        <Text allowFontScaling={false} className="font-semibold text-[14px] leading-[20px]">
          {props.rating.toLocaleString(i18n.locale)}
        </Text>
      </View>
    </View>
  );
}

/** The product at a glance: dishes as pins on a map. */
export function Hero(): ReactNode {
  const colors = useColors();
  return (
    <View className="min-h-64 grow gap-4">
      <Logo />
      <View aria-hidden className="flex-1 overflow-hidden rounded-3xl bg-teal-soft">
        <View className="absolute inset-0">
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 360 220"
            preserveAspectRatio="xMidYMid slice"
          >
            <Path d={LANES} stroke={colors.background} strokeWidth={2.5} fill="none" />
            <Path d={RIVER} stroke={colors.accent} strokeWidth={20} opacity={0.7} fill="none" />
            <Path d={AVENUES} stroke={colors.background} strokeWidth={6} fill="none" />
          </Svg>
        </View>
        <Pin rating={4.6} className="top-[10%] left-[6%] -rotate-6">
          <Ramen />
        </Pin>
        <Pin rating={4.4} className="top-[7%] right-[6%] rotate-6">
          <Pizza />
        </Pin>
        <Pin rating={4.8} className="bottom-[9%] self-center">
          <Shakshuka />
        </Pin>
      </View>
    </View>
  );
}
