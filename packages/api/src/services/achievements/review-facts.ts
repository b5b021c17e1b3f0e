import { dishes } from "@dish/api/db/schema/catalogue";
import { media } from "@dish/api/db/schema/media";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import { reviewIsApproved } from "@dish/api/services/core/visibility";
import { type SQL, sql } from "drizzle-orm";

// Conditions on `reviews`. Each is a subquery of its own, never a join or an `exists`, so that
// PostgreSQL walks one index and stops at a limit, however many reviews the person has.

export function anyRow(from: SQL): SQL {
  return sql`coalesce((select true from ${from} limit 1), false)`;
}

export function publishedBy(userId: string): SQL {
  return sql`${reviews.authorId} = ${userId} and ${reviewIsApproved}`;
}

export function waitingFrom(userId: string): SQL {
  return sql`${reviews.authorId} = ${userId} and ${reviews.status} = 'pending'`;
}

/** On a review called `earlier`: it is published, and was written before this one. */
export const cameEarlier: SQL = sql`earlier.status = 'approved'
  and (earlier.created_at, earlier.seq) < (${reviews.createdAt}, ${reviews.seq})`;

export const pictureOfReview: SQL = sql`(select picture_id from ${media} where id = ${reviews.mediaId})`;

/** Of the reviews that share a picture, the first written counts. */
export const pictureIsReused: SQL = anyRow(sql`${media} copy
  where copy.picture_id = ${pictureOfReview} and copy.id <> ${reviews.mediaId}
    and ${anyRow(sql`${reviews} earlier where earlier.media_id = copy.id and earlier.status <> 'rejected'
      and (${cameEarlier} or (not ${reviewIsApproved}
        and (earlier.status = 'approved' or earlier.seq < ${reviews.seq})))`)}`);

/** A square of about 1.1 km, since no source gives boundaries for every city. */
export const neighbourhoodOfReview: SQL = sql`(
  select floor(lat * 100) || ' ' || floor(lng * 100 * cosd(round(lat)))
  from ${places} where id = ${reviews.placeId})`;

/** On `dishes`: this person listed it, and their review stands and meets `also`. */
export function listedBy(userId: string | SQL, also: SQL = sql`true`): SQL {
  return sql`${dishes.createdBy} = ${userId} and ${anyRow(sql`${reviews}
    where ${reviews.authorId} = ${userId} and ${reviews.dishId} = ${dishes.id}
      and ${reviewIsApproved} and ${also}`)}`;
}
