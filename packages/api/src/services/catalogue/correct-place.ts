import { isDeepStrictEqual } from "node:util";
import { onlyRow } from "@dish/api/db/rows";
import { places } from "@dish/api/db/schema/places";
import type { Context, ViewerContext } from "@dish/api/services/core/context";
import { lockCatalogue } from "@dish/api/services/dishes/totals";
import { correction, FACTS, pick } from "@dish/api/services/places/facts";
import { type PlaceRecord, requirePlace } from "@dish/api/services/places/identity";
import { lockPlaces } from "@dish/api/services/places/import/save";
import type { EndpointRequest } from "@dish/domain/http/endpoint";
import type { PlaceFacts } from "@dish/domain/places/details";
import type * as endpoints from "@dish/domain/places/office-endpoints";
import type { OfficePlace } from "@dish/domain/places/office-endpoints";
import { nameKey } from "@dish/domain/text/name-key";
import { eq } from "drizzle-orm";
import { officePlace } from "./browse-places";
import { followPlaces } from "./follow-places";
import { recordMending } from "./record-mending";

/** In the order that an import takes them. */
export async function lockForMending(context: Context): Promise<void> {
  await lockPlaces(context);
  await lockCatalogue(context);
}

/** Writes the facts that differ, as a correction that imports keep. Hold `lockForMending`. */
export async function saveCorrection(
  context: Context,
  place: PlaceRecord,
  facts: Partial<PlaceFacts>,
): Promise<PlaceRecord> {
  const differing = FACTS.filter(
    (fact) => facts[fact] !== undefined && !isDeepStrictEqual(facts[fact], place[fact]),
  );
  if (differing.length === 0) return place;
  const corrected = onlyRow(
    await context.db
      .update(places)
      .set(correction(place, pick(facts, differing)))
      .where(eq(places.id, place.id))
      .returning(),
  );
  await followPlaces(context, [place], [corrected]);
  return corrected;
}

const describe = ({ name, address, lat, lng }: PlaceRecord) =>
  [name, address, `${lat.toFixed(5)} ${lng.toFixed(5)}`].filter(Boolean).join(", ");

export async function correctPlace(
  context: ViewerContext,
  id: string,
  change: EndpointRequest<typeof endpoints.correctPlace>["body"],
): Promise<OfficePlace> {
  await lockForMending(context);
  const former = await requirePlace(context, id);
  const place = await saveCorrection(context, former, {
    ...change,
    nameKey: change.name && nameKey(change.name),
  });
  if (place !== former) {
    const note = `${describe(former)} → ${describe(place)}`;
    await recordMending(context, place, { change: "corrected", note });
  }
  return officePlace(context, place.id);
}
