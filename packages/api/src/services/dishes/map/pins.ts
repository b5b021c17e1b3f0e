import { withinBox } from "@dish/api/db/geo";
import { listings } from "@dish/api/db/schema/discovery";
import type { ViewerContext } from "@dish/api/services/core/context";
import { cellsInView } from "@dish/api/services/dishes/cells-in-view";
import { MOST_MATCHES } from "@dish/api/services/dishes/search/in-view";
import { placedSpotFields } from "@dish/api/services/dishes/spots";
import { type Cluster, clusterByPosition, FINEST_LEVEL } from "@dish/domain/dishes/clusters";
import type { ViewQuery } from "@dish/domain/dishes/endpoints";
import {
  type Candidate,
  layOutPins,
  levelAtZoom,
  withPinMargin,
  zoomOfView,
} from "@dish/domain/dishes/pin-layout";
import { boxHolds, splitBox } from "@dish/domain/geo/box";
import { and, eq } from "drizzle-orm";
import { cellsCanAnswer, viewFilterOf } from "./filter";
import { bestInView } from "./matches";

const MOST_PERSONAL_PINS = 2000;

async function candidatesOf(
  context: ViewerContext,
  query: ViewQuery,
  zoom: number,
): Promise<Candidate[]> {
  const { db } = context;
  const { bbox, cuisine } = query;
  const filter = await viewFilterOf(context, query);
  if (!cellsCanAnswer(filter)) {
    const limit = filter.among ? MOST_PERSONAL_PINS : MOST_MATCHES;
    const matches = await bestInView(context, filter, bbox, limit);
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

/** Meets are a floor above, and present these with their mark. */
export async function findPins(
  context: ViewerContext,
  query: ViewQuery & { zoom?: number },
): Promise<Cluster[]> {
  const zoom = zoomOfView(query.bbox, query.zoom);
  return layOutPins(await candidatesOf(context, query, zoom), zoom);
}
