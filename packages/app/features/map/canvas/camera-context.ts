import type { Camera } from "@dish/app/components/map/camera";
import { createContext } from "react";

/** Where the map looks, for the markers that a browser shows before it has the map library. */
export const CameraContext = createContext<Camera | null>(null);
