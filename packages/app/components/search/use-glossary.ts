import { glossary } from "@dish/domain/search/glossary";
import type { Glossary } from "@dish/domain/search/query";

/** A phone has it in its bundle. */
export function useGlossary(_isNeeded: boolean): Glossary | undefined {
  return glossary;
}
