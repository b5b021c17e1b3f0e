import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasMap } from "./canvas/map-canvas";
import { useSize } from "./canvas/use-size";
import { useFilters } from "./filters";
import { PhoneLayout } from "./phone-layout";
import { WideLayout } from "./wide-layout";

const WIDE_FROM = 860;

export function MapScreen(): ReactNode {
  const { t } = useLingui();
  const [size, onLayout] = useSize();
  const controls = useFilters();
  const Layout = useHasMap() && size && size.width >= WIDE_FROM ? WideLayout : PhoneLayout;
  return (
    <View
      role="main"
      testID="map-screen"
      className="flex-1 overflow-hidden bg-background"
      onLayout={onLayout}
    >
      <Heading level={1} className="absolute h-px w-px overflow-hidden opacity-0">
        {t`Dishes on the map`}
      </Heading>
      {size && <Layout size={size} controls={controls} />}
    </View>
  );
}
