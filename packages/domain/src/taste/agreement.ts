export const LOVED_FROM = 4;

export const closenesses = ["very_close", "close", "mixed", "different"] as const;
export type Closeness = (typeof closenesses)[number];

/** Two people's stars for one dish. */
export interface RatingPair {
  yourRating: number;
  theirRating: number;
}

export interface DishRatings extends RatingPair {
  /** How many diners, these two among them, gave one star, two stars, and so on to five. */
  spread: number[];
}

export function agree({ yourRating, theirRating }: RatingPair): boolean {
  return Math.abs(yourRating - theirRating) <= 1;
}

export function bothLoved({ yourRating, theirRating }: RatingPair): boolean {
  return Math.min(yourRating, theirRating) >= LOVED_FROM;
}

export function overlapOf(pairs: RatingPair[]): { common: number; agreed: number } {
  return { common: pairs.length, agreed: pairs.filter(agree).length };
}

const FEWEST_TO_TELL = 3;
const FEWEST_FOR_VERY_CLOSE = 5;

export function closenessOf(pairs: RatingPair[]): Closeness | null {
  const { common, agreed } = overlapOf(pairs);
  if (common < FEWEST_TO_TELL) return null;
  const share = agreed / common;
  if (share >= 0.85 && common >= FEWEST_FOR_VERY_CLOSE) return "very_close";
  if (share >= 0.7) return "close";
  return share > 0.4 ? "mixed" : "different";
}

/** What two ratings say for a shared taste, by the stars between them. */
const LIKENESS = [1, 0.5, -0.5, -1, -1.5];
/** Stands in for the crowd on a dish that few have rated: five diners, as generous as most. */
const USUAL_SPREAD = [0.3, 0.5, 1, 1.7, 1.5];

function likenessOf(one: number, other: number): number {
  return LIKENESS[Math.abs(one - other)] ?? 0;
}

function sumOf(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * How much closer the two are on this dish than the viewer is to its other diners. Agreeing with
 * everybody says nothing, and the fewer have eaten it, the more it says.
 */
export function evidenceOf({ yourRating, theirRating, spread }: DishRatings): number {
  const crowd = USUAL_SPREAD.map((usual, index) => {
    const ours = [yourRating, theirRating].filter((rating) => rating === index + 1).length;
    return usual + Math.max(0, (spread[index] ?? 0) - ours);
  });
  const diners = sumOf(crowd);
  const expected = sumOf(crowd.map((votes, index) => votes * likenessOf(yourRating, index + 1)));
  return (likenessOf(yourRating, theirRating) - expected / diners) / Math.log(diners);
}

/** Chance grows with the root of the dishes shared, so neither one dish nor sheer volume wins. */
export function affinityOf(shared: DishRatings[]): number {
  return sumOf(shared.map(evidenceOf)) / Math.sqrt(shared.length + FEWEST_TO_TELL);
}

/** Dishes that both loved come first, then the agreements that say the most. */
export function mostTellingFirst<Shared extends DishRatings>(shared: Shared[]): Shared[] {
  return shared
    .filter(agree)
    .map((each) => ({ each, loved: Number(bothLoved(each)), evidence: evidenceOf(each) }))
    .sort((one, other) => other.loved - one.loved || other.evidence - one.evidence)
    .map(({ each }) => each);
}

export function isMatch(shared: RatingPair[]): boolean {
  const { common, agreed } = overlapOf(shared);
  return agreed > 0 && agreed / common >= 0.6;
}
