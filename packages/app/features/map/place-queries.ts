import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { usePosition } from "@dish/app/components/location/use-position";
import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getSurroundings, listDots, listWaitingPins } from "@dish/domain/dishes/endpoints";
import {
  DOTS_FROM_ZOOM,
  type Dot,
  type NearbyPlace,
  type PlaceFilters,
  passesFilters,
  type WaitingPin,
} from "@dish/domain/dishes/surroundings";
import { boxHolds, formatBox } from "@dish/domain/geo/box";
import { searchPlaces } from "@dish/domain/places/endpoints";
import { admitsPlaces, type Filters } from "./filters";
import { KEPT_CURRENT } from "./queries";
import type { MapView } from "./use-view";

export function useSurroundings(chips: PlaceFilters = {}): ApiQuery<typeof getSurroundings> {
  const { position, isSettled } = useMapOrigin();
  const query = { ...position, ...chips };
  return useApiQuery(getSurroundings, { query }, { ...KEPT_CURRENT, enabled: isSettled });
}

/** The place that the person seems to stand at. */
export function usePlaceHere(): NearbyPlace | null {
  const reading = usePosition();
  const { source } = useMapOrigin();
  const { data, isPlaceholderData } = useSurroundings();
  const isSure = source === "device" && reading.status === "found" && !reading.isCoarse;
  return isSure && !isPlaceholderData ? (data?.here ?? null) : null;
}

/** The places that the search names, by name or by what they serve. */
export function useMatchingPlaces(filters: Filters): NearbyPlace[] {
  const { position } = useMapOrigin();
  const enabled = Boolean(filters.q) && admitsPlaces(filters);
  const { data } = useApiQuery(
    searchPlaces,
    { query: { q: filters.q, ...position } },
    { enabled, keepPrevious: true },
  );
  return enabled && data ? data.items.filter((place) => passesFilters(place, filters)) : [];
}

/** The nearest places with no dish that pass the chips. */
export function useUnratedMatches(filters: Filters): NearbyPlace[] {
  const { q, cuisine, diet, open } = filters;
  const enabled = !q && admitsPlaces(filters);
  const { data } = useSurroundings(enabled ? { cuisine, diet, open } : {});
  return enabled && data ? data.unrated : [];
}

/** What a search found, at any zoom. Without one, the places with no dish, once streets show. */
export function useDots({ box, camera }: MapView, filters: Filters): Dot[] {
  const { q, cuisine, diet, open } = filters;
  const found = useMatchingPlaces(filters);
  const enabled = !q && admitsPlaces(filters) && camera.zoom >= DOTS_FROM_ZOOM;
  const { data } = useApiQuery(
    listDots,
    { query: { bbox: formatBox(box), cuisine, diet, open } },
    { enabled, keepPrevious: true },
  );
  if (q) return found.filter((place) => boxHolds(box, place));
  // In an order that panning leaves alone, so that the same dots keep their names.
  return enabled && data ? [...data.items].sort((one, other) => (one.id < other.id ? -1 : 1)) : [];
}

export function useWaitingPins(): WaitingPin[] {
  return useApiQuery(listWaitingPins).data?.items ?? [];
}
