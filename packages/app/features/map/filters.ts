import { useDebounced } from "@dish/app/utils/use-debounced";
import { type Cuisine, cuisineSchema } from "@dish/domain/dishes/cuisines";
import { SEARCH_LIMIT } from "@dish/domain/dishes/endpoints";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";

export interface Filters {
  q?: string;
  cuisine?: Cuisine;
  saved?: "true";
}

export interface FilterControls {
  filters: Filters;
  /** As typed. `filters.q` follows it after a pause. */
  text: string;
  setText: (text: string) => void;
  clear: () => void;
}

export function isFiltered({ q, cuisine, saved }: Filters): boolean {
  return Boolean(q || cuisine || saved);
}

/** The chips live in the address, so that other screens can link to a filtered map. */
export function setChips(chips: Pick<Filters, "cuisine" | "saved">): void {
  router.setParams(chips);
}

/** The same object until a filter changes, so that leaving the map or coming back renders none of it. */
export function useFilters(): FilterControls {
  const params = useLocalSearchParams();
  const linkedText = typeof params.q === "string" ? params.q.slice(0, SEARCH_LIMIT) : undefined;
  const [text, setText] = useState(linkedText ?? "");
  const q = useDebounced(text.trim()) || undefined;
  const saved = params.saved === "true" ? "true" : undefined;
  const cuisine = cuisineSchema.safeParse(params.cuisine).data;
  const filters = useMemo<Filters>(() => ({ q, saved, cuisine }), [q, saved, cuisine]);

  useEffect(() => {
    if (linkedText !== undefined) setText(linkedText);
  }, [linkedText]);

  return useMemo(() => {
    function type(typed: string) {
      setText(typed);
      if (linkedText !== undefined) router.setParams({ q: undefined });
    }
    function clear() {
      type("");
      setChips({ cuisine: undefined, saved: undefined });
    }
    return { filters, text, setText: type, clear };
  }, [filters, text, linkedText]);
}
