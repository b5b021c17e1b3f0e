import type { Taste } from "@dish/domain/taste/taste";
import { Banner } from "@dish/ui/src/elements/banner";
import { Sparkles } from "@dish/ui/src/icons/sparkles";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react";
import type { ReactNode } from "react";
import { tasteWords } from "./words";

/** "Very close tastes. You agree on 7 of the 8 dishes that you both rated". */
export function TasteBanner({ taste }: { taste: Taste }): ReactNode {
  useLingui();
  const shared = taste.agreed + taste.namesakes.agreed + taste.cuisines.length > 0;
  const isGood = shared && taste.closeness !== "different";
  return (
    <Banner
      tone={isGood ? "teal" : "neutral"}
      icon={isGood ? Sparkles : Utensils}
      {...tasteWords(taste)}
    />
  );
}
