import type { Opening } from "@dish/domain/places/opening";
import { Badge } from "@dish/ui/src/elements/badge";
import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { openingWords } from "./opening-words";

export function OpeningBadge({ opening, at }: { opening: Opening | null; at?: Date }): ReactNode {
  useLingui();
  const words = openingWords(opening, at);
  return words && <Badge label={words} tone={opening?.open ? "green" : "neutral"} />;
}
