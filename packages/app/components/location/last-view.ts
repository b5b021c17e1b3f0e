import { type Camera, DISTRICT_ZOOM } from "@dish/app/components/map/camera";
import { accountAtom } from "@dish/app/provider/kv/atoms";
import type { Position } from "@dish/domain/geo/position";
import { HOUR_MS } from "@dish/domain/time/durations";
import { atom } from "jotai";

export interface LastView extends Camera {
  /** A finger left the map here. Otherwise the app aims it, at the middle of what is uncovered. */
  isPanned?: boolean;
}

/** Where the map opens before anything is known of the person. */
export const PARIS: Camera = { lat: 48.862, lng: 2.352, zoom: 14 };

const storedAtom = accountAtom<(LastView & { movedAt: number }) | null>("map-view", null);

/** Null until the map is first moved, by a finger, the city picker or the device's position. */
export const lastViewAtom = atom(
  (get): LastView | null => get(storedAtom),
  (_get, set, { lat, lng, zoom, isPanned }: LastView) =>
    set(storedAtom, { lat, lng, zoom, isPanned, movedAt: Date.now() }),
);

/** Someone who opens the app for another meal wants what is near them now. */
export const leaveOldViewAtom = atom(null, (get, set, here: Position) => {
  const view = get(storedAtom);
  if (view && Date.now() - view.movedAt > HOUR_MS) {
    set(lastViewAtom, { ...here, zoom: DISTRICT_ZOOM });
  }
});
