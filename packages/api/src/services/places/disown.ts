import { places } from "@dish/api/db/schema/places";
import type { Context } from "@dish/api/services/core/context";
import { withdrawFromQueue } from "@dish/api/services/queue/enqueue";
import { eq } from "drizzle-orm";
import { FACTS, NO_DETAILS, pick } from "./facts";
import { requirePlace } from "./identity";

/** A false owner must not leave their phone number behind, so the source's details come back. */
export async function dropOwnersDetails(context: Context, placeId: string): Promise<void> {
  const { overruled } = await requirePlace(context, placeId);
  const corrected = FACTS.filter((fact) => fact in overruled);
  const owners = corrected.filter((fact) => fact in NO_DETAILS);
  const moderators = corrected.filter((fact) => !(fact in NO_DETAILS));
  await context.db
    .update(places)
    .set({ ...pick(overruled, owners), overruled: pick(overruled, moderators), beingChecked: null })
    .where(eq(places.id, placeId));
  await withdrawFromQueue(context, "place_details", placeId);
}
