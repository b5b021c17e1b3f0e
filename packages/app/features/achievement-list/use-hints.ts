import { useNextDishes } from "@dish/app/components/achievements/queries";
import { cuisineName } from "@dish/app/components/cuisines/names";
import { distanceWords } from "@dish/app/components/dishes/words";
import { useOrigin } from "@dish/app/components/location/use-origin";
import type { Counter } from "@dish/domain/achievements/catalogue";
import { useLingui } from "@lingui/react/macro";

/** A few words beside the progress, for the counters that need them. */
export function useHints(): Partial<Record<Counter, string>> {
  const { t } = useLingui();
  const { position } = useOrigin();
  const dish = useNextDishes().data?.inNewCuisine;
  const hints = {
    hosted: t`romantic meets do not count`,
    guest: t`meals as a guest`,
    hostedTypes: t`friendly, professional, leisure`,
    discoveries: t`dishes that you list first`,
  };
  if (!dish) return hints;
  const cuisine = cuisineName(dish.cuisine);
  const distance = distanceWords(position, dish) ?? "";
  return { ...hints, cuisines: t`try ${cuisine}, ${distance} away` };
}
