import { withinBox } from "@dish/api/db/geo";
import { listings } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import { withDishes } from "@dish/api/services/dishes/cards";
import { cellsInView } from "@dish/api/services/dishes/cells-in-view";
import { bestMatches, filterOf, MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import { placedSpotFields } from "@dish/api/services/dishes/spots";
import { type Cluster, clusterByPosition, FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import type { Pin } from "@dish/domain/dishes/dish";
import type { ViewQuery } from "@dish/domain/dishes/endpoints";
import {
  type Candidate,
  layOutPins,
  levelAtZoom,
  withPinMargin,
  zoomOfView,
} from "@dish/domain/dishes/pin-layout";
import { boxHolds, splitBox } from "@dish/domain/geo/box";
import type { List } from "@dish/domain/http/fields";
import { and, eq } from "drizzle-orm";

const MOST_SAVED_PINS = 2000;

async function candidatesOf(
  context: ViewerContext,
  query: ViewQuery,
  zoom: number,
): Promise<Candidate[]> {
  const { db } = context;
  const { bbox, cuisine } = query;
  const filter = await filterOf(context, query);
  if (filter.savedBy || filter.terms.length > 0) {
    const limit = filter.savedBy ? MOST_SAVED_PINS : MOST_MATCHES;
    const matches = await bestMatches(db, filter, bbox, limit);
    const inOrder = matches.map((match, place) => ({ ...match, standing: -place }));
    return clusterByPosition(inOrder);
  }
  if (levelAtZoom(zoom) <= FINEST_LEVEL) {
    const halves = splitBox(bbox).map((half) => cellsInView(db, half, zoom, cuisine));
    return (await Promise.all(halves)).flat();
  }
  const spots = await db
    .select(placedSpotFields)
    .from(listings)
    .where(
      and(withinBox(listings, withPinMargin(bbox, zoom)), cuisine && eq(listings.cuisine, cuisine)),
    );
  return clusterByPosition(spots).map((each) =>
    boxHolds(bbox, each) ? each : { ...each, role: "outOfView" },
  );
}

export async function presentPins(context: ViewerContext, clusters: Cluster[]): Promise<List<Pin>> {
  const items = await withDishes(context, clusters, (cluster) => {
    const { west, south, east, north, dishCount, placeCount } = cluster;
    return {
      more: dishCount - 1,
      bounds: { west, south, east, north },
      onePlace: placeCount === 1,
      meetComing: false,
    };
  });
  return { items };
}

export async function listPins(
  context: ViewerContext,
  query: ViewQuery & { zoom?: number },
): Promise<List<Pin>> {
  const zoom = zoomOfView(query.bbox, query.zoom);
  const candidates = await candidatesOf(context, query, zoom);
  return presentPins(context, layOutPins(candidates, zoom));
}
