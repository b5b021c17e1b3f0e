import { setWorkerUrl } from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";

// The browser build copies the worker beside the page.
setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ""}/maplibre-gl-worker.mjs`);

export { AttributionControl, Map as MapLibre, Marker } from "maplibre-gl";
export { baseStyle, WORLD_MAX_ZOOM } from "./base-style";
