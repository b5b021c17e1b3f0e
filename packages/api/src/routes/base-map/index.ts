import { type Route, route } from "@dish/api/http/route";
import { searchCities } from "@dish/api/services/base-map/cities";
import { getBaseMap } from "@dish/api/services/base-map/sheets";
import * as endpoints from "@dish/domain/base-map/endpoints";

export const baseMapRoutes: Route[] = [
  route(endpoints.getBaseMap, (context, { params }) => getBaseMap(context, params.sheet)),
  route(endpoints.searchCities, (_, { query }) => searchCities(query.q, query.language)),
];
