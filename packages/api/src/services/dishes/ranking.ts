import { dishes } from "@dish/api/db/schema/catalogue";
import { PRIOR } from "@dish/domain/dishes/ranking";
import { type SQL, sql } from "drizzle-orm";

const constant = (value: number) => sql.raw(`${value}::float8`);

export const meanRating: SQL<number> = sql`(${dishes.ratingSum}::float8 / greatest(${dishes.reviewCount}, 1))`;

/** The domain's `confidentMean`, for the database to sort by. */
const confidentMean: SQL<number> = sql`(
  (${dishes.ratingSum} + ${constant(PRIOR.votes * PRIOR.rating)})
  / (${dishes.reviewCount} + ${constant(PRIOR.votes)})
)`;

/** The confident mean and, for ties, seniority, as one whole number that a double holds exactly. */
export const standing: SQL<number> = sql`(round(${confidentMean} * 1e6) * 1e9 - ${dishes.seq})`;

export const isListed: SQL = sql`(${dishes.reviewCount} > 0 and ${dishes.retiredAt} is null)`;
