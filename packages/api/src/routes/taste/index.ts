import { type Route, route } from "@dish/api/http/route";
import { listDishIdeas } from "@dish/api/services/taste/favourites";
import { listTasteMatches } from "@dish/api/services/taste/matches";
import * as endpoints from "@dish/domain/taste/endpoints";

export const tasteRoutes: Route[] = [
  route(endpoints.listTasteMatches, listTasteMatches),
  route(endpoints.listDishIdeas, (context, { params }) => listDishIdeas(context, params.id)),
];
