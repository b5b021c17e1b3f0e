import { accountAtom } from "../../provider/kv/atoms";
import type { Camera } from "../map/canvas/camera";

/** Where the map opens before anything is known of the person. */
export const PARIS: Camera = { lat: 48.862, lng: 2.352, zoom: 14 };

/** Null until the map is first moved, by a finger, the city picker or the device's position. */
export const lastViewAtom = accountAtom<Camera | null>("map-view", null);
