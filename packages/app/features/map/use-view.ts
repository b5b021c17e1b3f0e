import { lastViewAtom, PARIS } from "@dish/app/components/location/last-view";
import { usePosition } from "@dish/app/components/location/use-position";
import { boxInView, type Camera, DISTRICT_ZOOM, type Size } from "@dish/app/components/map/camera";
import { PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import type { Box } from "@dish/domain/geo/box";
import { atom, useAtom, useAtomValue } from "jotai";
import { useMemo } from "react";

export interface MapView {
  camera: Camera;
  size: Size;
  box: Box;
  moveTo: (camera: Camera) => void;
}

const hasLastViewAtom = atom((get) => get(lastViewAtom) !== null);

/** A map opened any sooner would load Paris, only to leave it for the device's position. */
export function useIsViewKnown(): boolean {
  const { status } = usePosition();
  return useAtomValue(hasLastViewAtom) || status !== "checking";
}

const HALF_A_PIN = PIN_SIZE.height / 2;

/**
 * Where the map looks: where it was left, else around the device, else at Paris. Its box stops
 * short of the search above and the sheet below, so that neither cuts a pin in two.
 */
export function useView(size: Size, coveredTop = 0, coveredBottom = 0): MapView {
  const [lastView, moveTo] = useAtom(lastViewAtom);
  const { position } = usePosition();
  const camera = useMemo(
    () => lastView ?? (position ? { ...position, zoom: DISTRICT_ZOOM } : PARIS),
    [lastView, position],
  );
  const box = useMemo(
    () => boxInView(camera, size, coveredTop + HALF_A_PIN, coveredBottom + HALF_A_PIN),
    [camera, size, coveredTop, coveredBottom],
  );
  return { camera, size, box, moveTo };
}
