import { feature } from "@dish/api/services/base-map/feature";
import type { BaseMapFeature, BaseMapKind } from "@dish/domain/base-map/endpoints";
import { boulevards, motorways } from "./boulevards";
import {
  beside,
  closed,
  type Drawing,
  type Point,
  readPoints,
  rounded,
  roundedOutline,
  toCoordinates,
} from "./drawing";
import { basins, canals, islands, lakes, parks, rivers } from "./landscape";
import { growLanes } from "./lanes";
import { districts, landmarks, towns } from "./names";
import { railways, streets } from "./streets";

interface Shape {
  name: string;
  points: Point[];
}

const QUAY_SETBACK_METRES = 22;

function curves(drawings: Drawing[], radius: number): Shape[] {
  return drawings.map(([name, points]) => ({ name, points: rounded(readPoints(points), radius) }));
}

function outlines(drawings: string[], radius: number): Shape[] {
  return drawings.map((points) => ({
    name: "",
    points: roundedOutline(readPoints(points), radius),
  }));
}

function lines(kind: BaseMapKind, shapes: Shape[]): BaseMapFeature[] {
  return shapes.map(({ name, points }) =>
    feature({ kind, name }, "LineString", points.map(toCoordinates)),
  );
}

function areas(kind: BaseMapKind, shapes: Shape[]): BaseMapFeature[] {
  return shapes.map(({ name, points }) =>
    feature({ kind, name }, "Polygon", [points.map(toCoordinates)]),
  );
}

function labels(kind: BaseMapKind, drawings: Drawing[], fromZoom: number): BaseMapFeature[] {
  return drawings.map(([name, point]) =>
    feature({ kind, name, fromZoom }, "Point", readPoints(point).flatMap(toCoordinates)),
  );
}

function drawRivers(): { water: Shape[]; quays: Shape[] } {
  const courses = rivers.map(([, points, width]) => {
    const middle = rounded(readPoints(points), 400);
    return (setback: number) => [1, -1].map((side) => beside(middle, side * (width / 2 + setback)));
  });
  return {
    water: courses.map((banks) => {
      const [left = [], right = []] = banks(0);
      return { name: "", points: closed([...left, ...right.toReversed()]) };
    }),
    quays: courses.flatMap((banks) =>
      banks(QUAY_SETBACK_METRES).map((points) => ({ name: "", points })),
    ),
  };
}

export function drawParis(): BaseMapFeature[] {
  const { water, quays } = drawRivers();
  const green = parks.map(([name, points]) => ({
    name,
    points: roundedOutline(readPoints(points), 25),
  }));
  const main = curves(boulevards, 40);
  const side = curves(streets, 40);
  const fast = curves(motorways, 250);
  const waterways = curves(canals, 60);
  const pointsOf = (...groups: Shape[][]) => groups.flat().map(({ points }) => points);
  const straight = [...boulevards, ...streets].map(([, points]) => readPoints(points));
  const lanes = growLanes([...straight, ...pointsOf(quays)], pointsOf(fast, green, waterways));

  return [
    // The quays go with the lanes, which are painted under the water where the river widens.
    feature(
      { kind: "lane" },
      "MultiLineString",
      [...lanes, ...pointsOf(quays)].map((lane) => lane.map(toCoordinates)),
    ),
    ...areas("park", green),
    ...areas("water", [...water, ...outlines([...basins, ...lakes], 60)]),
    ...areas("land", outlines(islands, 30)),
    ...lines("canal", waterways),
    ...lines("railway", curves(railways, 200)),
    ...lines("street", side),
    ...lines("boulevard", main),
    ...lines("motorway", fast),
    ...labels("district", towns, 10),
    ...labels("district", districts, 11),
    ...labels("landmark", landmarks, 13),
  ];
}
