import { forgetDishesNotUnder, rememberDishes } from "@dish/app/components/dishes/seen";
import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { useOnline } from "@dish/app/provider/network/use-online";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import type { Dish, Pin } from "@dish/domain/dishes/dish";
import { listDishes, listPins } from "@dish/domain/dishes/endpoints";
import { type Box, formatBox } from "@dish/domain/geo/box";
import { MINUTE_MS } from "@dish/domain/time/durations";
import { useEffect } from "react";
import { type Filters, isFiltered, type Sort } from "./filters";
import { pinsOf, useSeenDishes } from "./seen-dishes";

/** Dishes are retired and places close while nobody touches the map. */
export const KEPT_CURRENT = { keepPrevious: true, refetchInterval: MINUTE_MS };

/** The zoom that a phone reports wobbles while panning, which must not fold pins anew. */
export function steadyZoom(zoom: number): number {
  return Math.floor(zoom * 4 + 0.1) / 4;
}

interface Pins {
  pins: Pin[];
  /** The server answered that this view has no dish. */
  isEmpty: boolean;
  /** Set when the server was reached and failed. */
  retry?: () => void;
}

export function usePins(box: Box, zoom: number, filters: Filters): Pins {
  const query = useApiQuery(
    listPins,
    { query: { bbox: formatBox(box), zoom, ...filters } },
    KEPT_CURRENT,
  );
  const isOnline = useOnline();
  const answer = query.isPlaceholderData ? undefined : query.data?.items;
  const seen = useSeenDishes(box, filters, !answer && (!isOnline || query.isError));
  const isWhole = !isFiltered(filters);

  useEffect(() => {
    if (!answer) return;
    if (isWhole) forgetDishesNotUnder(answer, box);
    rememberDishes(answer);
  }, [answer, box, isWhole]);

  return {
    pins: seen ? pinsOf(seen, zoom) : (query.data?.items ?? []),
    isEmpty: answer?.length === 0,
    retry: isOnline && query.isError ? () => void query.refetch() : undefined,
  };
}

export type DishList = PagedQuery<typeof listDishes> & { isOutsideView: boolean };

/** The dishes of a view, or else the nearest. Offline, those of them that were seen before. */
export function useDishList(box: Box, filters: Filters, sort?: Sort): DishList {
  const { position } = useMapOrigin();
  const query = usePagedQuery(
    listDishes,
    { query: { bbox: formatBox(box), ...position, ...filters, sort } },
    KEPT_CURRENT,
  );
  const isOnline = useOnline();
  const answer: Dish[] | undefined =
    query.data && !query.isPlaceholderData ? query.items : undefined;
  const seen = useSeenDishes(box, filters, !answer && !isOnline);

  useEffect(() => {
    if (answer) rememberDishes(answer);
  }, [answer]);

  if (!seen) return { ...query, isOutsideView: query.data?.pages[0]?.outsideView ?? false };
  const pages = [{ items: seen, outsideView: false }];
  const data = seen.length > 0 ? { pages, pageParams: [] } : undefined;
  return { ...query, data, items: seen, hasNextPage: false, isOutsideView: false } as DishList;
}
