import type { Dish } from "@dish/domain/dishes/dish";
import { frenchCuisineNames } from "@dish/domain/search/cuisine-names";
import { rankMatches } from "@dish/domain/search/match";
import { parseQuery } from "@dish/domain/search/query";
import { useMemo } from "react";
import { useGlossary } from "./use-glossary";

function describe({ name, placeName, cuisine }: Dish) {
  const details = cuisine === "other" ? [] : [cuisine, frenchCuisineNames[cuisine]];
  return { names: [name, `${name} ${placeName}`], details };
}

/** Whether a dish on the device answers a search. Every dish answers a blank one. */
export function useDishMatcher(text = ""): (dish: Dish) => boolean {
  const glossary = useGlossary(text !== "");
  const query = useMemo(() => parseQuery(text, glossary), [text, glossary]);
  return (dish) =>
    query.readings.length === 0 ||
    rankMatches(query, [dish], describe).some(({ kind }) => kind !== "partial");
}
