import { type LastView, lastViewAtom, PARIS } from "@dish/app/components/location/last-view";
import { usePosition } from "@dish/app/components/location/use-position";
import {
  aimWithin,
  boxInView,
  type Camera,
  cameraAround,
  DISTRICT_ZOOM,
  type Insets,
  type Size,
} from "@dish/app/components/map/camera";
import { PIN_SIZE } from "@dish/domain/dishes/pin-layout";
import type { Box } from "@dish/domain/geo/box";
import { atom, useAtom, useAtomValue } from "jotai";
import { useMemo } from "react";

export interface MapView {
  camera: Camera;
  size: Size;
  /** What neither the search nor the sheet covers, less half a pin. */
  box: Box;
  /** What the app last aimed at, until a finger moves the map. */
  aim: Camera | null;
  aimAt: (aim: Camera) => void;
  onPanned: (camera: Camera) => void;
  /** The aim that shows whole pins all over this box. */
  aimAround: (box: Box) => Camera;
}

const hasLastViewAtom = atom((get) => get(lastViewAtom) !== null);

/** A map opened any sooner would load Paris, only to leave it for the device's position. */
export function useIsViewKnown(): boolean {
  const { status } = usePosition();
  return useAtomValue(hasLastViewAtom) || status !== "checking";
}

const HALF_A_PIN = PIN_SIZE.height / 2;
/** So that rounding leaves out no dish on the edge of what is framed. */
const SLACK = 8;

/**
 * Where the map looks: where it was left, else around the device, else at Paris. Its box stops
 * short of what covers the map, so that nothing cuts a pin in two.
 */
export function useView(size: Size, { top, right, bottom }: Insets): MapView {
  const [lastView, setView] = useAtom(lastViewAtom);
  const { position } = usePosition();
  return useMemo(() => {
    const wanted: LastView = lastView ?? (position ? { ...position, zoom: DISTRICT_ZOOM } : PARIS);
    const insets = { top: top + HALF_A_PIN, right, bottom: bottom + HALF_A_PIN };
    const camera = wanted.isPanned ? wanted : aimWithin(wanted, insets);
    const room = {
      width: Math.max(PIN_SIZE.width, size.width - right - PIN_SIZE.width - SLACK),
      height: Math.max(SLACK, size.height - insets.top - insets.bottom - SLACK),
    };
    return {
      camera,
      size,
      box: boxInView(camera, size, insets),
      aim: wanted.isPanned ? null : wanted,
      aimAt: ({ lat, lng, zoom }) => setView({ lat, lng, zoom }),
      onPanned: (moved) => setView({ ...moved, isPanned: true }),
      aimAround: (box) => cameraAround(box, room),
    };
  }, [lastView, position, size, top, right, bottom, setView]);
}
