import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { CITY_ZOOM, STREET_ZOOM } from "@dish/app/components/map/camera";
import { call } from "@dish/app/utils/api/call";
import { listDishes, listPins } from "@dish/domain/dishes/endpoints";
import { boxAround, boxOfAll, formatBox } from "@dish/domain/geo/box";
import { metresBetween, type Position } from "@dish/domain/geo/position";
import { positionQuery } from "@dish/domain/http/fields";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import type { Filters } from "./filters";
import type { MapView } from "./use-view";

const CITY_METRES = 12_000;

const cityAround = (centre: Position) => formatBox(boxAround(centre, CITY_METRES));

async function matchesInCity(centre: Position, filters: Filters): Promise<Position[]> {
  const { items } = await call(listPins, { query: { bbox: cityAround(centre), ...filters } });
  return items.flatMap(({ bounds: { west, south, east, north } }) => [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ]);
}

/** In the origin's city, or else in the nearest that has any. */
async function matchesAround(origin: Position, filters: Filters, places: Position[]) {
  const here = [
    ...(await matchesInCity(origin, filters)),
    ...places.filter((place) => metresBetween(origin, place) < CITY_METRES),
  ];
  if (here.length > 0) return here;
  const { items } = await call(listDishes, { query: { bbox: cityAround(origin), ...filters } });
  return items[0] ? matchesInCity(items[0], filters) : [];
}

/** Moves the map so that it shows every match of a city, and these places with them. */
export function useFrameMatches(view: MapView, filters: Filters): (places?: Position[]) => void {
  const { position: origin } = useMapOrigin();
  return async (places = []) => {
    // Offline, the city's own frame still shows what was seen.
    const box = boxOfAll(await matchesAround(origin, filters, places).catch(() => []));
    const aim = box ? view.aimAround(box) : { ...origin, zoom: CITY_ZOOM - 1 };
    view.aimAt({ ...aim, zoom: Math.min(aim.zoom, STREET_ZOOM - 1) });
  };
}

/** Follows `fit=true` and `at=lat,lng` in the address, once. */
export function useLinkedView(view: MapView, filters: Filters): void {
  const { fit, at } = useLocalSearchParams();
  const { isSettled } = useMapOrigin();
  const frameMatches = useFrameMatches(view, filters);
  const link = (fit || at) && isSettled ? `${fit} ${at}` : undefined;
  const followed = useRef<string>(undefined);
  // Not `useEffectEvent`, which keeps its first render's values inside a `memo`, as the layouts are.
  useEffect(() => {
    if (followed.current === link) return;
    followed.current = link;
    if (!link) return;
    const [lat, lng] = String(at).split(",");
    const spot = positionQuery.safeParse({ lat, lng }).data;
    if (spot) view.aimAt({ ...spot, zoom: STREET_ZOOM });
    else if (fit) frameMatches();
    router.setParams({ fit: undefined, at: undefined });
  });
}
