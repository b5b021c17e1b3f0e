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
import { DishMap } from "./dish-map";
import { type FilterControls, isFiltered } from "./filters";
import { MapButtons } from "./map-buttons";
import { ResultList } from "./results";
import { SearchHeader } from "./search-header";
import { TrendingHeading, TrendingList } from "./trending";
import { useView } from "./use-view";

const LIST_WIDTH = 420;

interface WideLayoutProps {
  size: Size;
  controls: FilterControls;
}

export function WideLayout({ size, controls }: WideLayoutProps): ReactNode {
  const { t } = useLingui();
  const { top } = useSafeAreaInsets();
  const [prefersList, setPrefersList] = useState(false);
  const mapSize = useMemo(() => ({ ...size, width: size.width - LIST_WIDTH }), [size]);
  const view = useView(mapSize, top);
  const hasFilter = isFiltered(controls.filters);

  function zoomBy(steps: number) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, view.camera.zoom + steps));
    view.moveTo({ ...view.camera, zoom });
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
        <SearchHeader controls={controls} toggle={toggle} isWide />
        <View className="flex-1">
          {hasFilter || prefersList ? (
            <ResultList view={view} controls={controls} />
          ) : (
            <>
              <TrendingHeading />
              <ScrollView contentContainerClassName="px-4 pt-1 pb-4">
                <TrendingList />
              </ScrollView>
            </>
          )}
        </View>
      </View>
      <View className="flex-1 bg-grey-soft">
        <DishMap view={view} filters={controls.filters} />
        <MapButtons view={view} bottom={24}>
          <IconButton variant="floating" icon={Plus} label={t`Zoom in`} onPress={() => zoomBy(1)} />
          <IconButton
            variant="floating"
            icon={Minus}
            label={t`Zoom out`}
            onPress={() => zoomBy(-1)}
          />
        </MapButtons>
      </View>
    </View>
  );
}
