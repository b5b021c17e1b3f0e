import type { Position } from "@dish/domain/geo/position";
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

/** What "nearby" is measured from: the device's position, or else the centre of the map. */
export function useOrigin(): Origin {
  const { position, status } = usePosition();
  const view = useAtomValue(position ? noViewAtom : lastViewAtom);
  const { lat, lng } = position ?? view ?? PARIS;
  return {
    position: useMemo(() => ({ lat: rounded(lat), lng: rounded(lng) }), [lat, lng]),
    source: position ? "device" : "map",
    isSettled: status !== "checking",
  };
}
