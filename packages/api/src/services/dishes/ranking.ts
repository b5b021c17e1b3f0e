import { type SQL, sql } from "drizzle-orm";
import { dishes } from "../../db/schema/catalogue";

const PRIOR_VOTES = 5;
const PRIOR_RATING = 3.5;

const constant = (value: number) => sql.raw(`${value}::float8`);

export const meanRating: SQL<number> = sql`(${dishes.ratingSum}::float8 / greatest(${dishes.reviewCount}, 1))`;

/** The mean as if a few middling votes had been cast too, so that 4.7 from 40 beats 5.0 from 1. */
const confidentMean: SQL<number> = sql`(
  (${dishes.ratingSum} + ${constant(PRIOR_VOTES * PRIOR_RATING)})
  / (${dishes.reviewCount} + ${constant(PRIOR_VOTES)})
)`;

/** The confident mean and, for ties, seniority, as one whole number that a double holds exactly. */
export const standing: SQL<number> = sql`(round(${confidentMean} * 1e6) * 1e9 - ${dishes.seq})`;

export const isListed: SQL = sql`(${dishes.reviewCount} > 0 and ${dishes.retiredAt} is null)`;
