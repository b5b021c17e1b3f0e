/** Every dish is ranked as if it also had this many votes of this rating. */
export const PRIOR = { votes: 5, rating: 3.5 } as const;

/**
 * What dishes are ranked by: the mean as if a few middling votes had been cast too, so that 4.7 from
 * 40 beats 5.0 from 1.
 */
export function confidentMean({
  ratingSum,
  reviewCount,
}: {
  ratingSum: number;
  reviewCount: number;
}): number {
  return (ratingSum + PRIOR.votes * PRIOR.rating) / (reviewCount + PRIOR.votes);
}

/** The fewest stars with which a friend puts a dish on the Friends map. */
export const RATED_WELL = 4;
