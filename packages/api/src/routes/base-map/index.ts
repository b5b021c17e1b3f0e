import { getBaseMap, searchCities } from "@dish/domain/base-map/endpoints";
import { type Route, route } from "../../http/route";
import { findCities } from "../../services/base-map/cities";
import { readSheet } from "../../services/base-map/sheets";

export const baseMapRoutes: Route[] = [
  route(getBaseMap, (_, { params }) => readSheet(params.sheet)),
  route(searchCities, (_, { query }) => findCities(query.q, query.language)),
];
