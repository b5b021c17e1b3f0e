import { type Route, route } from "@dish/api/http/route";
import { browsePlaces } from "@dish/api/services/catalogue/browse-places";
import { closePlace, reopenPlace } from "@dish/api/services/catalogue/close-place";
import { correctPlace } from "@dish/api/services/catalogue/correct-place";
import { mergePlace } from "@dish/api/services/catalogue/merge-place";
import { correctDetails } from "@dish/api/services/catalogue/owners-details";
import { getSharedDish, getSharePhoto } from "@dish/api/services/catalogue/shared-dish";
import { getPlace } from "@dish/api/services/places/read";
import { searchPlaces } from "@dish/api/services/places/search";
import * as endpoints from "@dish/domain/places/endpoints";
import * as office from "@dish/domain/places/office-endpoints";
import * as sharing from "@dish/domain/places/shared-dish";

export const placeRoutes: Route[] = [
  route(endpoints.searchPlaces, async (context, { query }) => ({
    items: await searchPlaces(context, query),
  })),
  route(endpoints.getPlace, (context, { params }) => getPlace(context, params.id)),
  route(endpoints.correctDetails, (context, { params, body }) =>
    correctDetails(context, params.id, body),
  ),
  route(office.browsePlaces, (context, { query }) => browsePlaces(context, query)),
  route(office.correctPlace, (context, { params, body }) => correctPlace(context, params.id, body)),
  route(office.mergePlace, (context, { params, body }) =>
    mergePlace(context, params.id, body.intoId),
  ),
  route(office.closePlace, (context, { params, body }) =>
    closePlace(context, params.id, body.reason),
  ),
  route(office.reopenPlace, (context, { params }) => reopenPlace(context, params.id)),
  route(sharing.getSharedDish, (context, { params, query }) =>
    getSharedDish(context, params.id, query.photo),
  ),
  route(sharing.getSharePhoto, (context, { params }) => getSharePhoto(context, params.id)),
];
