import { listedIdOf } from "@dish/app/components/places/chosen-place";
import {
  listedDishesLike,
  type SuggestedDish,
} from "@dish/app/components/review-drafts/listed-dishes";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { suggestDishes } from "@dish/domain/dishes/endpoints";
import { useWatch } from "react-hook-form";

const MOST_SUGGESTIONS = 4;
const NAME_LIMIT = 60;

export interface DishSuggestions {
  /** Empty once the person has chosen. */
  dishes: SuggestedDish[];
  /** The listed dishes that the name, as it now stands, may mean. */
  currentMatches: () => Promise<SuggestedDish[]>;
}

export function chooseDish(form: ReviewFormHandle, { id, name, cuisine }: SuggestedDish): void {
  form.setValue("dishId", id);
  form.setValue("cuisine", cuisine, { shouldValidate: true });
  form.setValue("dishName", name, { shouldValidate: true });
}

export function useDishSuggestions({ control }: ReviewFormHandle): DishSuggestions {
  const [place, dishId, dishName, isNewDish] = useWatch({
    control,
    name: ["place", "dishId", "dishName", "isNewDish"],
  });
  const id = listedIdOf(place) ?? "";
  const isOpen = Boolean(id) && !dishId && !isNewDish;
  const name = [...dishName.trim()].slice(0, NAME_LIMIT).join("");
  const settledName = useDebounced(name);
  const query = useApiQuery(
    suggestDishes,
    { params: { id }, query: { name: settledName || undefined } },
    { enabled: isOpen, keepPrevious: true, keepOffline: !settledName },
  );
  const listed = isOpen ? (query.data?.items ?? []).filter((dish) => dish.placeId === id) : [];

  async function currentMatches(): Promise<SuggestedDish[]> {
    if (!isOpen || !name) return [];
    const isCurrent = name === settledName && query.isSuccess && !query.isPlaceholderData;
    return isCurrent ? listed : listedDishesLike(id, name);
  }

  return { dishes: listed.slice(0, MOST_SUGGESTIONS), currentMatches };
}
