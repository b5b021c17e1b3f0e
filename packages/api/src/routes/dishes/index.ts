import * as endpoints from "@dish/domain/dishes/endpoints";
import { type Route, route } from "../../http/route";
import { placeDishesPage, suggestListedDishes } from "../../services/dishes/at-place";
import { browseCatalogue } from "../../services/dishes/curation/browse";
import { mergeDishInto } from "../../services/dishes/curation/merge";
import { changeDishName } from "../../services/dishes/curation/rename";
import { restoreRetiredDish } from "../../services/dishes/curation/retire";
import { listDishesInView } from "../../services/dishes/map/list";
import { listPinsInView } from "../../services/dishes/map/pins";
import { galleryPage } from "../../services/dishes/photos";
import { readDish } from "../../services/dishes/read";
import { relatedDishes } from "../../services/dishes/related";
import { addToSaved, removeFromSaved, savedDishesPage } from "../../services/dishes/saved";
import { listTrendingDishes } from "../../services/dishes/trending";

export const dishRoutes: Route[] = [
  route(endpoints.listPins, (context, { query }) => listPinsInView(context, query)),
  route(endpoints.listDishes, (context, { query }) => listDishesInView(context, query)),
  route(endpoints.listTrending, (context, { query }) => listTrendingDishes(context, query)),
  route(endpoints.getDish, (context, { params }) => readDish(context, params.id)),
  route(endpoints.listDishPhotos, (context, { params, query }) =>
    galleryPage(context, params.id, query.cursor),
  ),
  route(endpoints.getRelatedDishes, (context, { params }) => relatedDishes(context, params.id)),
  route(endpoints.listPlaceDishes, (context, { params, query }) =>
    placeDishesPage(context, params.id, query.cursor),
  ),
  route(endpoints.suggestDishes, (context, { params, query }) =>
    suggestListedDishes(context, params.id, query.name),
  ),
  route(endpoints.listSavedDishes, (context, { query }) => savedDishesPage(context, query.cursor)),
  route(endpoints.saveDish, (context, { params }) => addToSaved(context, params.id)),
  route(endpoints.unsaveDish, (context, { params }) => removeFromSaved(context, params.id)),
  route(endpoints.searchCatalogue, (context, { query }) => browseCatalogue(context, query)),
  route(endpoints.renameDish, (context, { params, body }) =>
    changeDishName(context, params.id, body),
  ),
  route(endpoints.mergeDish, (context, { params, body }) =>
    mergeDishInto(context, params.id, body.intoId),
  ),
  route(endpoints.restoreDish, (context, { params }) => restoreRetiredDish(context, params.id)),
];
