import { MIN_ZOOM, type Size } from "@dish/app/components/map/camera";
import { MAX_ZOOM } from "@dish/domain/dishes/pin-layout";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Flame } from "@dish/ui/src/icons/flame";
import { ListIcon } from "@dish/ui/src/icons/list";
import { Minus } from "@dish/ui/src/icons/minus";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AtPlace } from "./at-place";
import { DishMap } from "./dish-map";
import { asksForResults, type FilterControls } from "./filters";
import { useLinkedView } from "./framing";
import { LocateButton } from "./map-buttons";
import { NearbyHeading, NearbyList } from "./nearby";
import { usePlaceHere } from "./place-queries";
import { ResultList } from "./results";
import { SearchHeader } from "./search-header";
import { useView } from "./use-view";

const LIST_WIDTH = 420;
/** The zoom buttons, their margin and half a pin. */
const BUTTONS_WIDTH = 108;

interface WideLayoutProps {
  size: Size;
  controls: FilterControls;
}

export function WideLayout({ size, controls }: WideLayoutProps): ReactNode {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const [prefersList, setPrefersList] = useState(false);
  const mapSize = useMemo(() => ({ ...size, width: size.width - LIST_WIDTH }), [size]);
  const view = useView(mapSize, { top, right: BUTTONS_WIDTH, bottom: 0 });
  useLinkedView(view, controls.filters);
  const here = usePlaceHere();
  const hasFilter = asksForResults(controls);

  function zoomBy(steps: number) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, view.camera.zoom + steps));
    view.onPanned({ ...view.camera, zoom });
  }

  const toggle = !hasFilter && (
    <IconButton
      icon={prefersList ? Flame : ListIcon}
      label={prefersList ? t`Show what is trending` : t`Show as a list`}
      onPress={() => setPrefersList(!prefersList)}
    />
  );

  return (
    <View className="flex-1 flex-row">
      <View className="gap-2 border-border border-r" style={{ width: LIST_WIDTH, paddingTop: top }}>
        <SearchHeader controls={controls} toggle={toggle} locate={<LocateButton view={view} />} />
        <View className="flex-1">
          {hasFilter || prefersList ? (
            <ResultList view={view} controls={controls} />
          ) : (
            <>
              {here && <AtPlace place={here} />}
              <NearbyHeading />
              <ScrollView contentContainerClassName="px-4 pt-1 pb-4">
                <NearbyList />
              </ScrollView>
            </>
          )}
        </View>
      </View>
      <View className="flex-1 overflow-hidden bg-grey-soft">
        <DishMap view={view} filters={controls.filters} />
        <View className="absolute right-4 bottom-6 z-10 gap-2.5">
          <IconButton variant="floating" icon={Plus} label={t`Zoom in`} onPress={() => zoomBy(1)} />
          <IconButton
            variant="floating"
            icon={Minus}
            label={t`Zoom out`}
            onPress={() => zoomBy(-1)}
          />
        </View>
      </View>
    </View>
  );
}
