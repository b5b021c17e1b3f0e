import type { ViewerContext } from "@dish/api/services/core/context";
import { dishesByIds } from "@dish/api/services/dishes/cards";
import {
  bothLoved,
  closenessOf,
  mostTellingFirst,
  overlapOf,
  type RatingPair,
} from "@dish/domain/taste/agreement";
import {
  namesakesOf,
  type Palate,
  sharedCuisinesOf,
  tableTopicsOf,
} from "@dish/domain/taste/palate";
import type { SharedDish, TableTopic, Taste } from "@dish/domain/taste/taste";
import { palatesOf, type SharedRatings, sharedRatingsWith } from "./ratings";

const MOST_SHOWN = 3;

type RatedTwice = RatingPair & { dishId: string };

/** Reads the cards of these dishes in one query. One that has just gone gives an empty list. */
export async function sharedDishReader(
  context: ViewerContext,
  pairs: RatedTwice[],
): Promise<(pair: RatedTwice) => SharedDish[]> {
  const cards = await dishesByIds(context, [...new Set(pairs.map(({ dishId }) => dishId))]);
  const byId = new Map(cards.map((card) => [card.id, card]));
  return ({ dishId, yourRating, theirRating }) => {
    const card = byId.get(dishId);
    return card ? [{ ...card, yourRating, theirRating }] : [];
  };
}

function compare(
  shared: SharedRatings[],
  yours: Palate,
  theirs: Palate,
): Omit<Taste, "loved"> & { loved: RatedTwice[] } {
  const namesakes = namesakesOf(yours, theirs);
  const cuisines = namesakes.length > 0 ? [] : sharedCuisinesOf(yours, theirs);
  const evidence = [
    ["dishes", shared],
    ["namesakes", namesakes],
    ["cuisines", cuisines],
  ] as const;
  const loved = [...mostTellingFirst(shared), ...namesakes].filter(bothLoved);
  return {
    ...overlapOf(shared),
    basis: evidence.find(([, found]) => found.length > 0)?.[0] ?? "none",
    closeness: closenessOf(shared),
    namesakes: overlapOf(namesakes),
    cuisines: cuisines.slice(0, MOST_SHOWN),
    lovedCount: loved.length,
    loved: loved.slice(0, MOST_SHOWN),
  };
}

/** What the viewer has in common with each of these people, in at most three queries. */
export async function tastesWith(
  context: ViewerContext,
  ids: string[],
): Promise<(id: string) => Taste> {
  const viewerId = context.viewer.id;
  const shared = await sharedRatingsWith(context, ids);
  // Only people with no dish in common fall back on their palates.
  const apart = ids.filter((id) => id !== viewerId && !shared.has(id));
  const palates = apart.length > 0 ? await palatesOf(context, [viewerId, ...apart]) : undefined;
  const comparisonWith = (id: string) =>
    compare(
      shared.get(id) ?? [],
      palates?.get(viewerId) ?? [],
      (id !== viewerId && palates?.get(id)) || [],
    );
  const comparisons = new Map(ids.map((id) => [id, comparisonWith(id)]));
  const sharedDish = await sharedDishReader(
    context,
    [...comparisons.values()].flatMap(({ loved }) => loved),
  );
  return (id) => {
    const comparison = comparisons.get(id) ?? compare([], [], []);
    return { ...comparison, loved: comparison.loved.flatMap(sharedDish) };
  };
}

/** Things to talk about. Members who are hidden from the viewer are not counted. */
export async function tableTopics(
  context: ViewerContext,
  memberIds: string[],
): Promise<TableTopic[]> {
  if (memberIds.length < 2) return [];
  return tableTopicsOf(await palatesOf(context, memberIds), context.viewer.id);
}
