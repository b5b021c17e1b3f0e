import { usePosition } from "@dish/app/components/location/use-position";
import { DISTRICT_ZOOM, STREET_ZOOM } from "@dish/app/components/map/camera";
import { MapCanvas } from "@dish/app/components/map/map-canvas";
import type { Pin } from "@dish/domain/dishes/dish";
import { layOutDots, pinsOverlap } from "@dish/domain/dishes/dot-layout";
import { MAX_ZOOM } from "@dish/domain/dishes/pin-layout";
import { DOTS_FROM_ZOOM } from "@dish/domain/dishes/surroundings";
import { boxHolds } from "@dish/domain/geo/box";
import { metresBetween } from "@dish/domain/geo/position";
import { Chip } from "@dish/ui/src/elements/chip";
import { Compass } from "@dish/ui/src/icons/compass";
import { RefreshCw } from "@dish/ui/src/icons/refresh-cw";
import { useLingui } from "@lingui/react/macro";
import { useColorScheme } from "nativewind";
import { Fragment, type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { CameraContext } from "./canvas/camera-context";
import { type Filters, isFiltered } from "./filters";
import { DishPin } from "./pins/dish-pin";
import { PinDishes } from "./pins/pin-dishes";
import { PlaceDot } from "./pins/place-dot";
import { PositionDot } from "./pins/position-dot";
import { WaitingPin } from "./pins/waiting-pin";
import { useDots, useMatchingPlaces, useSurroundings, useWaitingPins } from "./place-queries";
import { steadyZoom, useDishList, usePins } from "./queries";
import type { MapView } from "./use-view";

/** A place this close is within the streets that the map comes down to. */
const NEXT_DOOR_METRES = 100;

interface DishMapProps {
  view: MapView;
  filters: Filters;
}

function GoToNearest({ view, filters }: DishMapProps) {
  const { t } = useLingui();
  const { items, isOutsideView, isPlaceholderData } = useDishList(view.box, filters);
  const [place] = useMatchingPlaces(filters);
  const dish = isOutsideView && !isPlaceholderData ? items[0] : undefined;
  const isPlaceNearer =
    place && (!dish || metresBetween(view.camera, place) < metresBetween(view.camera, dish));
  const nearest = isPlaceNearer ? place : dish;
  if (!nearest) return null;
  return (
    <Chip
      icon={Compass}
      tone="teal"
      label={t`None here. Go to the nearest`}
      onPress={() => view.aimAt({ ...nearest, zoom: isPlaceNearer ? STREET_ZOOM : DISTRICT_ZOOM })}
    />
  );
}

/** Where the app opened the map on a district with no dish, it comes down to the streets' places. */
function useComeDown({ aim, aimAt, box }: MapView, isBare: boolean) {
  const { data, isPlaceholderData } = useSurroundings();
  const place = isPlaceholderData ? undefined : data?.unrated[0];
  useEffect(() => {
    if (!isBare || !aim || aim.zoom >= DOTS_FROM_ZOOM || !place || !boxHolds(box, place)) return;
    const centre = metresBetween(aim, place) < NEXT_DOOR_METRES ? aim : place;
    aimAt({ ...centre, zoom: STREET_ZOOM });
  }, [isBare, aim, aimAt, box, place]);
}

export function DishMap({ view, filters }: DishMapProps): ReactNode {
  const { t, i18n } = useLingui();
  const { colorScheme } = useColorScheme();
  const { camera, size, box } = view;
  const zoom = steadyZoom(camera.zoom);
  const { pins, isEmpty, retry } = usePins(box, zoom, filters);
  const [listed, setListed] = useState<Pin | null>(null);
  const { by, ...others } = filters;
  const showsOwn = by !== "friends" && !isFiltered(others);
  const waiting = useWaitingPins()
    .filter((pin) => showsOwn && boxHolds(box, pin))
    .filter((pin, index, all) => all.findIndex((each) => pinsOverlap(each, pin, zoom)) === index);
  const { position } = usePosition();
  // What a search found shows even where the person stands.
  const device = filters.q ? null : position;
  const around = { zoom, east: box.east, pins: [...pins, ...waiting], device };
  const dots = layOutDots(useDots(view, filters), around);
  useComeDown(view, isEmpty && !isFiltered(filters));

  function openMore(pin: Pin) {
    const closer = view.aimAround(pin.bounds);
    // Some phones stop a little short of the closest zoom.
    const canPart = !pin.onePlace && camera.zoom <= MAX_ZOOM - 1 && steadyZoom(closer.zoom) > zoom;
    if (canPart) view.aimAt(closer);
    else setListed(pin);
  }

  return (
    <CameraContext value={camera}>
      <MapCanvas camera={camera} size={size} label={t`Map of dishes`} onMoved={view.onPanned}>
        <Fragment key={`${colorScheme} ${i18n.locale}`}>
          <PositionDot />
          {pins.map((pin) => (
            <DishPin key={pin.id} pin={pin} onMore={openMore} />
          ))}
          {waiting.map((pin) => (
            <WaitingPin
              key={`${pin.reviewId} ${pin.thumbhash}`}
              pin={pin}
              pins={pins}
              zoom={zoom}
            />
          ))}
          {dots.map(({ id, name, lat, lng, nameWidth }) => (
            <PlaceDot key={`${id} ${name} ${nameWidth}`} {...{ id, name, lat, lng, nameWidth }} />
          ))}
        </Fragment>
      </MapCanvas>
      <View pointerEvents="box-none" className="absolute inset-x-4 top-1/2 z-10 mt-24 items-center">
        {isEmpty && dots.length + waiting.length === 0 && (
          <GoToNearest view={view} filters={filters} />
        )}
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
    </CameraContext>
  );
}
