import { getPlace, searchPlaces } from "@dish/domain/places/endpoints";
import { type Route, route } from "../../http/route";
import { readPlace } from "../../services/places/read";
import { findPlaces } from "../../services/places/search";

export const placeRoutes: Route[] = [
  route(searchPlaces, async (context, { query }) => ({ items: await findPlaces(context, query) })),
  route(getPlace, (context, { params }) => readPlace(context, params.id)),
];
