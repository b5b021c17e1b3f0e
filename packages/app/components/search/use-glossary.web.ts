import type { Glossary } from "@dish/domain/search/query";
import { useEffect, useState } from "react";

/** Fetched at the first search. A browser that is offline by then searches without it. */
export function useGlossary(isNeeded: boolean): Glossary | undefined {
  const [loaded, setLoaded] = useState<{ glossary: Glossary }>();
  useEffect(() => {
    if (isNeeded) import("@dish/domain/search/glossary").then(setLoaded, () => {});
  }, [isNeeded]);
  return loaded?.glossary;
}
