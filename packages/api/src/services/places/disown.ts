import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { indexPlaces } from "@dish/api/services/search/place-index";
import type { PlaceDetails } from "@dish/domain/places/details";
import { eq } from "drizzle-orm";
import { correctedFacts, DETAILS, pick } from "./facts";
import { requirePlace } from "./identity";

/** The source's details come back, since a false owner must not leave their phone number behind. */
export async function dropOwnersDetails(
  context: Context,
  placeId: string,
  details: (keyof PlaceDetails)[] = DETAILS,
): Promise<void> {
  const place = await requirePlace(context, placeId);
  const dropped = details.filter((detail) => detail in place.overruled);
  const kept = correctedFacts(place).filter((fact) => !dropped.some((detail) => detail === fact));
  const thisPlace = eq(places.id, place.id);
  await context.db
    .update(places)
    .set({
      ...pick(place.overruled, dropped),
      overruled: pick(place.overruled, kept),
      beingChecked: null,
    })
    .where(thisPlace);
  await indexPlaces(context.db, thisPlace);
  await withdrawFromQueue(context, "place_details", place.id);
}
