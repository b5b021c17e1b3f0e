import { cameraAround, DISTRICT_ZOOM } from "@dish/app/components/map/camera";
import { MapCanvas } from "@dish/app/components/map/map-canvas";
import type { Pin } from "@dish/domain/dishes/dish";
import { MAX_ZOOM, PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import { Chip } from "@dish/ui/src/elements/chip";
import { Compass } from "@dish/ui/src/icons/compass";
import { RefreshCw } from "@dish/ui/src/icons/refresh-cw";
import { useLingui } from "@lingui/react/macro";
import { useColorScheme } from "nativewind";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { Filters } from "./filters";
import { DishPin } from "./pins/dish-pin";
import { PinDishes } from "./pins/pin-dishes";
import { PositionDot } from "./pins/position-dot";
import { useDishList, usePins } from "./queries";
import type { MapView } from "./use-view";

interface DishMapProps {
  view: MapView;
  filters: Filters;
}

function NearestDish({ view, filters }: DishMapProps) {
  const { t } = useLingui();
  const { items, isOutsideView, isPlaceholderData } = useDishList(view.box, filters);
  const [nearest] = items;
  if (!nearest || !isOutsideView || isPlaceholderData) return null;
  return (
    <Chip
      icon={Compass}
      tone="teal"
      label={t`None here. Go to the nearest`}
      onPress={() => view.moveTo({ lat: nearest.lat, lng: nearest.lng, zoom: DISTRICT_ZOOM })}
    />
  );
}

export function DishMap({ view, filters }: DishMapProps): ReactNode {
  const { t, i18n } = useLingui();
  const { colorScheme } = useColorScheme();
  const { camera, size, box, moveTo } = view;
  const { pins, isEmpty, retry } = usePins(box, camera.zoom, filters);
  const [listed, setListed] = useState<Pin | null>(null);

  function openMore(pin: Pin) {
    // Some phones stop a little short of the closest zoom.
    if (pin.onePlace || camera.zoom > MAX_ZOOM - 1) return setListed(pin);
    const room = {
      width: Math.max(PIN_SIZE.width, size.width - PIN_SIZE.width * 1.5),
      height: Math.max(PIN_SIZE.height, size.height - PIN_SIZE.height * 4),
    };
    const closer = cameraAround(pin.bounds, room);
    moveTo({ ...closer, zoom: Math.max(closer.zoom, camera.zoom + 0.5) });
  }

  return (
    <>
      <MapCanvas camera={camera} size={size} label={t`Map of dishes`} onMoved={moveTo}>
        <PositionDot />
        {pins.map((pin) => (
          <DishPin key={`${pin.id} ${colorScheme} ${i18n.locale}`} pin={pin} onMore={openMore} />
        ))}
      </MapCanvas>
      <View pointerEvents="box-none" className="absolute inset-x-4 top-1/2 mt-8 items-center">
        {isEmpty && <NearestDish view={view} filters={filters} />}
        {retry && (
          <Chip
            icon={RefreshCw}
            tone="warning"
            label={t`Pins did not load. Retry`}
            onPress={retry}
          />
        )}
      </View>
      {listed && <PinDishes pin={listed} filters={filters} onClose={() => setListed(null)} />}
    </>
  );
}
