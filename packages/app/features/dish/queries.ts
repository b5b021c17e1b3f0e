import { tappedDish } from "@dish/app/components/dishes/open-dish";
import { forgetDish } from "@dish/app/components/dishes/seen";
import type { QueryState } from "@dish/app/components/page/query-view";
import { hasCode } from "@dish/app/utils/api/api-error";
import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import type { Dish, DishDetail } from "@dish/domain/dishes/dish";
import { getDish, getRelatedDishes, listDishPhotos } from "@dish/domain/dishes/endpoints";
import { listDishMeets } from "@dish/domain/meets/endpoints";
import { listDishReviews } from "@dish/domain/reviews/endpoints";
import { useEffect } from "react";

/** Its details are missing until the server has answered. */
export type ShownDish = Dish & Partial<DishDetail>;

const KEPT = { keepOffline: true };

export function useDish(id: string): QueryState<ShownDish> {
  const query = useApiQuery(getDish, { params: { id } }, KEPT);
  const isGone = hasCode(query.error, "not_found");
  const isOffTheMap = isGone || Boolean(query.data && (query.data.retired || query.data.id !== id));
  useEffect(() => {
    if (isOffTheMap) forgetDish(id);
  }, [isOffTheMap, id]);
  return query.data || isGone ? query : { ...query, data: tappedDish(id) };
}

export function useDishPhotos(id: string): PagedQuery<typeof listDishPhotos> {
  return usePagedQuery(listDishPhotos, { params: { id } }, KEPT);
}

export function useDishReviews(id: string): PagedQuery<typeof listDishReviews> {
  return usePagedQuery(listDishReviews, { params: { id } }, KEPT);
}

export function useRelatedDishes(id: string): ApiQuery<typeof getRelatedDishes> {
  return useApiQuery(getRelatedDishes, { params: { id } }, KEPT);
}

/**
 * After a link, the sections mount only once the dish is known, and find their answers waiting.
 * A component and not a hook, so that an answer renders its own section and not the whole page.
 */
export function AskAhead({ id }: { id: string }): null {
  useDishPhotos(id);
  useDishReviews(id);
  useRelatedDishes(id);
  usePagedQuery(listDishMeets, { params: { id } });
  return null;
}
