import { claims } from "@dish/api/db/schema/business";
import { places } from "@dish/api/db/schema/places";
import { orNotFound } from "@dish/api/problem";
import type { ViewerContext } from "@dish/api/services/core/context";
import { placeKnownTo } from "@dish/api/services/core/visibility";
import type { Place, PlaceDetail } from "@dish/domain/places/place";
import { and, eq, type SQL } from "drizzle-orm";
import { currencyAt } from "./country";
import { currentPlaceId, requirePlace } from "./identity";
import { openingAt } from "./opening";
import { timeZoneAt } from "./time-zone";
import { weekFrom } from "./week";

export async function readPlaces(
  { db, viewer, now }: ViewerContext,
  condition: SQL,
  ...order: SQL[]
): Promise<Place[]> {
  const rows = await db
    .select({ place: places, claimStatus: claims.status })
    .from(places)
    .leftJoin(claims, and(eq(claims.placeId, places.id), eq(claims.claimantId, viewer.id)))
    .where(and(condition, placeKnownTo(viewer.id)))
    .orderBy(...order);
  return rows.map(({ place, claimStatus }) => ({
    id: place.id,
    providerId: place.providerId,
    source: place.source,
    name: place.name,
    lat: place.lat,
    lng: place.lng,
    address: place.address,
    timeZone: timeZoneAt(place),
    currency: currencyAt(place),
    openingHours: place.openingHours,
    opening: place.closedAt ? null : openingAt(place, now),
    phone: place.phone,
    website: place.website,
    cuisine: place.cuisine,
    diets: place.diets,
    wheelchair: place.wheelchair,
    otherNames: place.otherNames,
    closed: place.closedAt !== null,
    claimable: place.ownerId === null && place.proposedBy === null && place.closedAt === null,
    ownedByViewer: place.ownerId === viewer.id,
    claimStatus: claimStatus ?? "none",
  }));
}

export async function getPlace(context: ViewerContext, id: string): Promise<PlaceDetail> {
  const [found] = await readPlaces(context, eq(places.id, currentPlaceId(id)));
  const place = orNotFound(found, "place");
  return {
    ...place,
    week: place.closed ? null : weekFrom(place, context.now),
    beingChecked: place.ownedByViewer ? (await requirePlace(context, place.id)).beingChecked : null,
  };
}
