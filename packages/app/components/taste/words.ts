import { cuisineName } from "@dish/app/components/cuisines/names";
import type { Closeness, RatingPair } from "@dish/domain/taste/agreement";
import type { DishIdea, Overlap, TableTopic, Taste } from "@dish/domain/taste/taste";
import { plural, t } from "@lingui/core/macro";

function closenessWords(closeness: Closeness): string {
  return {
    very_close: t`Very close tastes`,
    close: t`Close tastes`,
    mixed: t`Some tastes in common`,
    different: t`Different tastes`,
  }[closeness];
}

export function agreementWords({ common, agreed }: Overlap): string {
  if (common === 1) {
    return agreed
      ? t`You agree on the one dish that you both rated`
      : t`You differ on the one dish that you both rated`;
  }
  return t`You agree on ${agreed} of ${common} dishes`;
}

function namesakeWords({ common, agreed }: Overlap): string {
  if (common === 1) {
    return agreed
      ? t`You agree on one dish that you had at different places`
      : t`You differ on one dish that you had at different places`;
  }
  return t`You agree on ${agreed} of ${common} dishes that you had at different places`;
}

/** Says what the comparison rests on, and no more than it bears. */
export function tasteWords(taste: Taste): { title: string; message: string } {
  const { common, closeness } = taste;
  const cuisines = taste.cuisines.map(cuisineName).join(", ");
  switch (taste.basis) {
    case "dishes":
      return {
        title: closeness
          ? closenessWords(closeness)
          : plural(common, { one: "# dish in common", other: "# dishes in common" }),
        message: agreementWords(taste),
      };
    case "namesakes":
      return { title: t`The same dish, elsewhere`, message: namesakeWords(taste.namesakes) };
    case "cuisines":
      return {
        title: t`No dish in common yet`,
        message: plural(taste.cuisines.length, {
          one: `A cuisine that you both rate well: ${cuisines}`,
          other: `Cuisines that you both rate well: ${cuisines}`,
        }),
      };
    case "none":
      return {
        title: t`No dish in common yet`,
        message: t`Rate a dish that they have rated to compare your tastes`,
      };
  }
}

/** "You both loved Kare raisu and 2 more". */
export function bothLovedWords(dish: string, others = 0): string {
  return others > 0 ? t`You both loved ${dish} and ${others} more` : t`You both loved ${dish}`;
}

/** "3 of you love Ramen". */
export function tableTopicWords(topic: TableTopic): string {
  const { count } = topic;
  if (topic.kind === "dish") {
    const dish = topic.name;
    return t`${count} of you love ${dish}`;
  }
  const cuisine = cuisineName(topic.cuisine);
  return t`${count} of you love the same cuisine: ${cuisine}`;
}

export function dishIdeaWords({ reason }: DishIdea, name: string): string {
  return {
    both_loved: t`You both loved it`,
    want_to_try: t`${name} loved it, and you want to try it`,
    their_favourite: t`A favourite of ${name}`,
  }[reason];
}

/** "You 5 · Léa 4". */
export function ratingsWords({ yourRating, theirRating }: RatingPair, name: string): string {
  return t`You ${yourRating} · ${name} ${theirRating}`;
}
