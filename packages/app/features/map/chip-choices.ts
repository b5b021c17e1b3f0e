import { cuisineName } from "@dish/app/components/cuisines/names";
import { asSentence, roughPrice, tagWord } from "@dish/app/components/dishes/facts";
import { useRememberedDishes } from "@dish/app/components/dishes/seen";
import { useMapOrigin } from "@dish/app/components/location/use-origin";
import { formatFigure } from "@dish/app/utils/format";
import { cuisines } from "@dish/domain/dishes/cuisines";
import { priceStepsAround } from "@dish/domain/dishes/price-steps";
import { diets } from "@dish/domain/places/details";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useLingui } from "@lingui/react/macro";
import { type Chips, setChips } from "./filters";

export interface Choice {
  id: string;
  label: string;
  icon?: Icon;
  selected: boolean;
  multiple?: boolean;
  onPress: () => void;
}

/** Every chip, for the row and for the dialog. Pressing a chosen one turns it off. */
export function useChoices(chips: Chips): Record<"quick" | "diet" | "price" | "cuisine", Choice[]> {
  const { t } = useLingui();
  const { currency, steps } = priceStepsAround(useMapOrigin().position, useRememberedDishes());

  function choice<Key extends keyof Chips>(key: Key, value: Chips[Key], label: string): Choice {
    const selected = chips[key] === value;
    const onPress = () => setChips({ [key]: selected ? undefined : value });
    return { id: `${key} ${value}`, label, selected, onPress };
  }

  const amounts = [...new Set([...steps, chips.maxPrice ?? []].flat())].sort((a, b) => a - b);
  return {
    quick: [
      choice("open", "true", t`Open now`),
      choice("by", "friends", t`Friends`),
      { ...choice("saved", "true", t`Want to try`), icon: Bookmark },
      choice("by", "me", t({ message: "Mine", context: "dishes on the map" })),
    ].map((each) => ({ ...each, multiple: true })),
    diet: diets.map((diet) => choice("diet", diet, asSentence(tagWord(diet)))),
    price: amounts.map((amount) => {
      const price = currency ? roughPrice({ amount, currency }) : formatFigure(amount);
      return choice("maxPrice", amount, t`Up to ${price}`);
    }),
    cuisine: cuisines.map((cuisine) => choice("cuisine", cuisine, cuisineName(cuisine))),
  };
}
