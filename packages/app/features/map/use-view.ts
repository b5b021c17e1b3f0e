import type { Box } from "@dish/domain/geo/box";
import { useAtom } from "jotai";
import { useMemo } from "react";
import { lastViewAtom, PARIS } from "../location/last-view";
import { usePosition } from "../location/use-position";
import { boxInView, type Camera, DISTRICT_ZOOM, type Size } from "./canvas/camera";

export interface MapView {
  camera: Camera;
  size: Size;
  box: Box;
  moveTo: (camera: Camera) => void;
}

/** Where the map looks: where it was left, else around the device, else at Paris. */
export function useView(size: Size, coveredTop: number): MapView {
  const [lastView, moveTo] = useAtom(lastViewAtom);
  const { position } = usePosition();
  const camera = useMemo(
    () => lastView ?? (position ? { ...position, zoom: DISTRICT_ZOOM } : PARIS),
    [lastView, position],
  );
  const box = useMemo(() => boxInView(camera, size, coveredTop), [camera, size, coveredTop]);
  return { camera, size, box, moveTo };
}
