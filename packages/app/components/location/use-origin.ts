import { metresBetween, type Position } from "@dish/domain/geo/position";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { lastViewAtom, PARIS } from "./last-view";
import { usePosition } from "./use-position";

export interface Origin {
  /** Rounded to about ten metres, and ready to be a query's `lat` and `lng`. */
  position: Position;
  source: "device" | "map";
  /** False while the device is asked for its position, which is a second at most. */
  isSettled: boolean;
}

const noViewAtom = atom(null);
const rounded = (degrees: number): number => Number(degrees.toFixed(4));

/** Looking further than this from where one stands is planning, not walking. */
const SAME_CITY_METRES = 25_000;

function useOriginAt(device: Position | null, view: Position | null): Origin {
  const { status } = usePosition();
  const { lat, lng } = device ?? view ?? PARIS;
  return {
    position: useMemo(() => ({ lat: rounded(lat), lng: rounded(lng) }), [lat, lng]),
    source: device ? "device" : "map",
    isSettled: status !== "checking",
  };
}

/** What "nearby" is measured from: the device's position, or else the centre of the map. */
export function useOrigin(): Origin {
  const { position } = usePosition();
  return useOriginAt(position, useAtomValue(position ? noViewAtom : lastViewAtom));
}

/** The same for the map's own lists, which follow it to another city. */
export function useMapOrigin(): Origin {
  const { position } = usePosition();
  const view = useAtomValue(lastViewAtom);
  const isAway = position && view && metresBetween(position, view) > SAME_CITY_METRES;
  return useOriginAt(isAway ? null : position, view);
}
