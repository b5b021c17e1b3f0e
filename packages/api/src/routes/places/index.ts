import { type Route, route } from "@dish/api/http/route";
import { getPlace } from "@dish/api/services/places/read";
import { searchPlaces } from "@dish/api/services/places/search";
import * as endpoints from "@dish/domain/places/endpoints";

export const placeRoutes: Route[] = [
  route(endpoints.searchPlaces, async (context, { query }) => ({
    items: await searchPlaces(context, query),
  })),
  route(endpoints.getPlace, (context, { params }) => getPlace(context, params.id)),
];
