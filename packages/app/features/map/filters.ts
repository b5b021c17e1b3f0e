import { useDebounced } from "@dish/app/utils/use-debounced";
import { SEARCH_LIMIT, sortSchema, viewQuery } from "@dish/domain/dishes/endpoints";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { z } from "zod";

const { cuisine, diet, by, maxPrice } = viewQuery.shape;
const isOn = z.literal("true").optional().catch(undefined);

/** An address may hold anything, and what is not understood is left out. */
const chipsSchema = z.object({
  cuisine: cuisine.catch(undefined),
  diet: diet.catch(undefined),
  by: by.catch(undefined),
  maxPrice: maxPrice.catch(undefined),
  open: isOn,
  saved: isOn,
});

export type Chips = z.output<typeof chipsSchema>;
export type Filters = Chips & { q?: string };
export type Sort = z.output<typeof sortSchema>;

const NO_CHIPS = Object.fromEntries(Object.keys(chipsSchema.shape).map((key) => [key, undefined]));

export interface FilterControls {
  filters: Filters;
  /** Of the list alone. Left out, the best come first. */
  sort: Sort | undefined;
  /** As typed. `filters.q` follows it after a pause. */
  text: string;
  setText: (text: string) => void;
  clear: () => void;
}

export function isFiltered(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

/** The lists then show the view's dishes, in place of what is trending. */
export function asksForResults({ filters, sort }: FilterControls): boolean {
  return isFiltered(filters) || sort === "nearest";
}

/** A place with no dish has no price, and nobody has rated or saved it. */
export function admitsPlaces({ saved, by, maxPrice }: Filters): boolean {
  return !(saved || by || maxPrice);
}

/** The chips live in the address, so that other screens can link to a filtered map. */
export function setChips(chips: Chips & { sort?: Sort }): void {
  router.setParams(chips);
}

export function clearChips(): void {
  setChips({ ...NO_CHIPS, sort: undefined });
}

/** The same object until a filter changes, so that leaving the map or coming back renders none of it. */
export function useFilters(): FilterControls {
  const params = useLocalSearchParams();
  const linkedQ = typeof params.q === "string" ? params.q.slice(0, SEARCH_LIMIT) : undefined;
  // A link that moves the map says all that it wants shown, so an old search must not narrow it.
  const linkedText = linkedQ ?? (params.fit || params.at ? "" : undefined);
  const [text, setText] = useState(linkedText ?? "");
  const typed = useDebounced(text.trim());
  const q = (linkedText ?? (text && typed)) || undefined;
  const sort = sortSchema.safeParse(params.sort).data;
  const { cuisine, diet, by, maxPrice, open, saved } = chipsSchema.parse(params);
  const filters = useMemo<Filters>(
    () => ({ q, cuisine, diet, by, maxPrice, open, saved }),
    [q, cuisine, diet, by, maxPrice, open, saved],
  );

  useEffect(() => {
    if (linkedText !== undefined) setText(linkedText);
  }, [linkedText]);

  return useMemo(() => {
    function type(words: string) {
      setText(words);
      if (linkedQ !== undefined) router.setParams({ q: undefined });
    }
    function clear() {
      type("");
      clearChips();
    }
    return { filters, sort, text, setText: type, clear };
  }, [filters, sort, text, linkedQ]);
}
