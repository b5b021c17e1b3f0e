import { onlyRow } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import { reviews } from "@dish/api/db/schema/reviews";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeTokens } from "@dish/api/services/search/place-index";
import { metresBetween } from "@dish/domain/geo/position";
import type { NewPlace } from "@dish/domain/reviews/submission";
import { nameKey } from "@dish/domain/text/name-key";
import { and, eq, inArray, isNull, ne, notInArray, or } from "drizzle-orm";
import { queueVersions } from "./queue-versions";

export const ADDED_BY_DINER = "diner";

const SAME_PIN_METRES = 10;

/** Several dishes of one dinner each bring the same new place, which must be made once. */
export async function proposePlace(
  { db, viewer }: ViewerContext,
  place: NewPlace,
): Promise<string> {
  const key = nameKey(place.name);
  const namesakes = await db
    .select({ id: places.id, lat: places.lat, lng: places.lng })
    .from(reviews)
    .innerJoin(places, eq(places.id, reviews.placeId))
    .where(
      and(
        eq(reviews.authorId, viewer.id),
        eq(places.nameKey, key),
        // A proposal may be what its review was rejected for.
        or(
          isNull(places.proposedBy),
          and(
            ne(reviews.status, "rejected"),
            place.address ? eq(places.address, place.address) : undefined,
          ),
        ),
      ),
    );
  const same = namesakes.find((namesake) => metresBetween(namesake, place) < SAME_PIN_METRES);
  if (same) return same.id;
  const proposal = {
    ...place,
    nameKey: key,
    tokens: placeTokens(place),
    source: ADDED_BY_DINER,
    proposedBy: viewer.id,
  };
  return onlyRow(await db.insert(places).values(proposal).returning({ id: places.id })).id;
}

/** Correcting a proposed place on its pin corrects it for the other dishes of that meal too. */
export async function followCorrectedPlace(
  context: ViewerContext,
  formerId: string,
  placeId: string,
): Promise<void> {
  const { db, viewer } = context;
  const [one, other] = await db
    .select({ lat: places.lat, lng: places.lng })
    .from(places)
    .where(and(inArray(places.id, [formerId, placeId]), eq(places.proposedBy, viewer.id)));
  if (!one || !other || metresBetween(one, other) >= SAME_PIN_METRES) return;
  const namesThere = db
    .select({ key: reviews.nameKey })
    .from(reviews)
    .where(eq(reviews.placeId, placeId));
  await db
    .update(reviews)
    .set({ placeId, dishId: null })
    .where(and(eq(reviews.placeId, formerId), notInArray(reviews.nameKey, namesThere)));
  // A moderator who has one of their cards open has not seen the new name.
  await queueVersions(context, eq(reviews.placeId, placeId));
}
