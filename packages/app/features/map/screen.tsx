import { useHasMap } from "@dish/app/components/map/map-canvas";
import { useSize } from "@dish/app/components/map/use-size";
import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useFilters } from "./filters";
import { PhoneLayout } from "./phone-layout";
import { useIsViewKnown } from "./use-view";
import { WideLayout } from "./wide-layout";

const WIDE_FROM = 860;

const layouts = { phone: memo(PhoneLayout), wide: memo(WideLayout) };

export function MapScreen(): ReactNode {
  const { t } = useLingui();
  const [size, onLayout] = useSize();
  const controls = useFilters();
  const isViewKnown = useIsViewKnown();
  const Layout = useHasMap() && size && size.width >= WIDE_FROM ? layouts.wide : layouts.phone;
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
      {size && isViewKnown && <Layout size={size} controls={controls} />}
    </View>
  );
}
