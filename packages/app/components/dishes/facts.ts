import { formatFigure } from "@dish/app/utils/format";
import type { Dish } from "@dish/domain/dishes/dish";
import type { ReviewTag } from "@dish/domain/reviews/tags";
import { t } from "@lingui/core/macro";
import { match } from "ts-pattern";
import { joinFacts } from "./words";

/** Without cents from 10 up, where they would claim more than is known. */
export function roughPrice({ amount, currency }: NonNullable<Dish["usualPrice"]>): string {
  const digits = amount >= 10 || Number.isInteger(amount) ? 0 : 2;
  return formatFigure(amount, {
    style: "currency",
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
}

export function usualPriceWords(usualPrice: Dish["usualPrice"]): string | null {
  if (!usualPrice) return null;
  const price = roughPrice(usualPrice);
  return t`About ${price}`;
}

export function tagWord(tag: ReviewTag): string {
  return match(tag)
    .with("vegetarian", () => t`vegetarian`)
    .with("vegan", () => t`vegan`)
    .with("halal", () => t`halal`)
    .with("kosher", () => t`kosher`)
    .with("gluten_free", () => t`gluten-free`)
    .with("spicy", () => t`spicy`)
    .exhaustive();
}

export function dinersSayWords(tags: ReviewTag[]): string | null {
  const telling = tags.filter((tag) => tag !== "vegetarian" || !tags.includes("vegan"));
  const words = telling.map(tagWord).join(", ");
  return words ? t`diners say ${words}` : null;
}

export function friendRatingWords({ displayName, rating }: Dish["friendRatings"][number]): string {
  return t`${displayName} gave it ${rating}`;
}

export function ownRatingWords(rating: number | null): string | null {
  return rating ? t`you gave it ${rating}` : null;
}

export function asSentence(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A row has room for the price and one thing more: the most personal that is known. */
export function dishFacts({ usualPrice, ownRating, friendRatings, tags }: Dish): string {
  const [friend] = friendRatings;
  const price = usualPriceWords(usualPrice);
  if (friend) return joinFacts(price, friendRatingWords(friend));
  return asSentence(joinFacts(price, ownRatingWords(ownRating) ?? dinersSayWords(tags)));
}

/** Why 4.2 can stand above 4.5. */
export function bestFirstWords(): string {
  return t`Best first: more reviews weigh more`;
}
