import { cuisineName } from "@dish/app/components/cuisines/names";
import { distanceWords } from "@dish/app/components/dishes/words";
import { shortWhenWords } from "@dish/app/components/meets/when";
import type { Challenge, NextStep } from "@dish/domain/achievements/challenges";
import type { Position } from "@dish/domain/geo/position";
import { t } from "@lingui/core/macro";
import type { Href } from "expo-router";
import { match } from "ts-pattern";

interface Lead {
  words: string;
  href: Href;
}

function mealLead({ kind, id, name, meal }: NextStep): Lead {
  if (kind === "dish")
    return { words: t`Host a table for ${name}`, href: `/meet/new?dishId=${id}` };
  if (!meal)
    return { words: t`Rate a dish at ${name}, then host`, href: `/review/new?placeId=${id}` };
  const when = shortWhenWords(meal);
  const words = kind === "seat" ? t`${when}: counts once shared` : t`${when}: a seat for ${name}`;
  return { words, href: `/meet/${id}` };
}

/** What to do next about a challenge, and where that is done. */
export function leadOf(
  { code, nextStep: step, progress, pending, target }: Challenge,
  from: Position,
): Lead {
  const isMeal = code === "shared-meal";
  if (progress + pending >= target && step?.kind !== "seat") {
    return isMeal
      ? { words: t`Counts once the table says who came, or in a day`, href: "/meets" }
      : { words: t`Yours once your reviews are approved`, href: "/my-reviews" };
  }
  if (!step) {
    return isMeal
      ? { words: t`Find a table to join`, href: "/meets" }
      : { words: t`Nothing that counts is near here. Look on the map`, href: "/" };
  }
  const { name, lat, lng } = step;
  const distance = distanceWords(from, step) ?? "";
  const cuisine = step.cuisine ? cuisineName(step.cuisine) : name;
  const href: Href = step.kind === "dish" ? `/dish/${step.id}` : `/?at=${lat},${lng}`;
  return match(code)
    .returnType<Lead>()
    .with("shared-meal", () => mealLead(step))
    .with("new-cuisines", () => ({ words: t`${cuisine}, ${distance} away: ${name}`, href }))
    .with("first-at-places", () => ({ words: t`${name} has no dish yet`, href }))
    .with("second-opinions", () => ({ words: t`${name} has only one review`, href }))
    .with("new-places", "want-to-try", () => ({ words: t`${name} is ${distance} away`, href }))
    .exhaustive();
}
