import { getDish, getRelatedDishes, listDishPhotos } from "@dish/domain/dishes/endpoints";
import { listDishMeets } from "@dish/domain/meets/endpoints";
import { listDishReviews } from "@dish/domain/reviews/endpoints";
import { type ApiQuery, useApiQuery } from "../../utils/api/use-api-query";
import { type PagedQuery, usePagedQuery } from "../../utils/api/use-paged-query";

export interface DishQueries {
  dish: ApiQuery<typeof getDish>;
  photos: PagedQuery<typeof listDishPhotos>;
  reviews: PagedQuery<typeof listDishReviews>;
  related: ApiQuery<typeof getRelatedDishes>;
}

/** All need only the id, so none waits for another. */
export function useDishQueries(id: string): DishQueries {
  const input = { params: { id } };
  const options = { keepOffline: true };
  // The meets section mounts once the dish is known, and finds its answer waiting.
  usePagedQuery(listDishMeets, input);
  return {
    dish: useApiQuery(getDish, input, options),
    photos: usePagedQuery(listDishPhotos, input, options),
    reviews: usePagedQuery(listDishReviews, input, options),
    related: useApiQuery(getRelatedDishes, input, options),
  };
}
