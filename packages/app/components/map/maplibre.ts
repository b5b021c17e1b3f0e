import { setWorkerUrl } from "maplibre-gl";
import "maplibre-gl/dist/maplibre-gl.css";

// Metro does not bundle the worker, so the browser build copies it beside the page.
setWorkerUrl(`${process.env.EXPO_BASE_URL ?? ""}/maplibre-gl-worker.mjs`);

export { AttributionControl, Map as MapLibre, Marker } from "maplibre-gl";
export { baseStyle, WORLD_MAX_ZOOM } from "./base-style";
