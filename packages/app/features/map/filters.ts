import { type Cuisine, cuisineSchema } from "@dish/domain/dishes/cuisines";
import { SEARCH_LIMIT } from "@dish/domain/dishes/endpoints";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";
import { useDebounced } from "../../utils/use-debounced";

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
  setCuisine: (cuisine: Cuisine | undefined) => void;
  toggleSaved: () => void;
  clear: () => void;
}

export function isFiltered({ q, cuisine, saved }: Filters): boolean {
  return Boolean(q || cuisine || saved);
}

/** The chips live in the address, so that other screens can link to a filtered map. */
export function useFilters(): FilterControls {
  const params = useLocalSearchParams();
  const linkedText = typeof params.q === "string" ? params.q.slice(0, SEARCH_LIMIT) : undefined;
  const [text, setText] = useState(linkedText ?? "");
  const q = useDebounced(text.trim()) || undefined;
  const saved = params.saved === "true" ? "true" : undefined;

  useEffect(() => {
    if (linkedText !== undefined) setText(linkedText);
  }, [linkedText]);

  function type(typed: string) {
    setText(typed);
    if (linkedText !== undefined) router.setParams({ q: undefined });
  }

  return {
    filters: { q, saved, cuisine: cuisineSchema.safeParse(params.cuisine).data },
    text,
    setText: type,
    setCuisine: (cuisine) => router.setParams({ cuisine }),
    toggleSaved: () => router.setParams({ saved: saved ? undefined : "true" }),
    clear: () => {
      type("");
      router.setParams({ cuisine: undefined, saved: undefined });
    },
  };
}
