import { type Route, route } from "@dish/api/http/route";
import { noteDishAsTried } from "@dish/api/services/achievements/challenges/want-to-try";
import { searchCatalogue } from "@dish/api/services/catalogue/browse";
import { mergeDish } from "@dish/api/services/catalogue/merge";
import { renameDish } from "@dish/api/services/catalogue/rename";
import { restoreDish } from "@dish/api/services/catalogue/retire";
import { listPlaceDishes, suggestDishes } from "@dish/api/services/dishes/at-place";
import { listDishes } from "@dish/api/services/dishes/map/list";
import { findPins } from "@dish/api/services/dishes/map/pins";
import { getSurroundings, listDots } from "@dish/api/services/dishes/map/places-around";
import { listWaitingPins } from "@dish/api/services/dishes/map/waiting";
import { listDishPhotos } from "@dish/api/services/dishes/photos";
import { getDish } from "@dish/api/services/dishes/read";
import { getRelatedDishes } from "@dish/api/services/dishes/related";
import { listSavedDishes, saveDish, unsaveDish } from "@dish/api/services/dishes/saved";
import { listTrending } from "@dish/api/services/dishes/trending";
import { presentPins } from "@dish/api/services/meets/on-the-map";
import * as endpoints from "@dish/domain/dishes/endpoints";

export const dishRoutes: Route[] = [
  route(endpoints.listPins, async (context, { query }) =>
    presentPins(context, await findPins(context, query)),
  ),
  route(endpoints.listDishes, (context, { query }) => listDishes(context, query)),
  route(endpoints.listTrending, (context, { query }) => listTrending(context, query)),
  route(endpoints.listDots, (context, { query }) => listDots(context, query)),
  route(endpoints.getSurroundings, (context, { query }) => getSurroundings(context, query)),
  route(endpoints.listWaitingPins, (context) => listWaitingPins(context)),
  route(endpoints.getDish, (context, { params }) => getDish(context, params.id)),
  route(endpoints.listDishPhotos, (context, { params, query }) =>
    listDishPhotos(context, params.id, query.cursor),
  ),
  route(endpoints.getRelatedDishes, (context, { params }) => getRelatedDishes(context, params.id)),
  route(endpoints.listPlaceDishes, (context, { params, query }) =>
    listPlaceDishes(context, params.id, query.cursor),
  ),
  route(endpoints.suggestDishes, (context, { params, query }) =>
    suggestDishes(context, params.id, query.name),
  ),
  route(endpoints.listSavedDishes, (context, { query }) => listSavedDishes(context, query.cursor)),
  route(endpoints.saveDish, (context, { params }) => saveDish(context, params.id)),
  route(endpoints.unsaveDish, async (context, { params }) => {
    await noteDishAsTried(context, params.id);
    await unsaveDish(context, params.id);
  }),
  route(endpoints.searchCatalogue, (context, { query }) => searchCatalogue(context, query)),
  route(endpoints.renameDish, (context, { params, body }) => renameDish(context, params.id, body)),
  route(endpoints.mergeDish, (context, { params, body }) =>
    mergeDish(context, params.id, body.intoId),
  ),
  route(endpoints.restoreDish, (context, { params }) => restoreDish(context, params.id)),
];
