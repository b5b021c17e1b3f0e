import { MAX_ZOOM } from "@dish/domain/dishes/pin-layout";
import { wrapLongitude } from "@dish/domain/geo/box";
import { atom, useSetAtom } from "jotai";
import { createContext, type RefObject, useEffect, useEffectEvent, useState } from "react";
import { type Camera, isSameCamera, MIN_ZOOM } from "./camera";
import { GLIDE_MS, type MapCanvasProps } from "./contract";

type Library = typeof import("./maplibre");

export interface LoadedMap {
  library: Library;
  map: InstanceType<Library["MapLibre"]>;
}

export const LoadedMapContext = createContext<LoadedMap | null>(null);

/** The browser has no WebGL, or the library could not be fetched. */
export const mapFailedAtom = atom(false);

/** maplibre's world is twice as wide as a phone map's at the same zoom. */
const ZOOM_SHIFT = 1;

function optionsOf({ lat, lng, zoom }: Camera) {
  return { center: { lat, lng }, zoom: zoom - ZOOM_SHIFT };
}

function cameraOf({ map }: LoadedMap): Camera {
  const { lat, lng } = map.getCenter();
  return { lat, lng: wrapLongitude(lng), zoom: map.getZoom() + ZOOM_SHIFT };
}

export function useMaplibre(
  container: RefObject<HTMLDivElement | null>,
  { camera, size, label, onMoved }: MapCanvasProps,
): LoadedMap | null {
  const [loaded, setLoaded] = useState<LoadedMap | null>(null);
  const setFailed = useSetAtom(mapFailedAtom);

  const report = useEffectEvent(onMoved);

  const open = useEffectEvent((library: Library, element: HTMLElement): LoadedMap => {
    const map = new library.MapLibre({
      container: element,
      ...optionsOf(camera),
      minZoom: MIN_ZOOM - ZOOM_SHIFT,
      maxZoom: MAX_ZOOM - ZOOM_SHIFT,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      // It would otherwise be drawn anew each time that another screen hides or uncovers it.
      trackResize: false,
      locale: { "Map.Title": label },
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    let rested = camera;
    // Also fired by a resize, and by a glide that a newer one cuts short.
    map.on("moveend", (event) => {
      const moved = cameraOf({ library, map });
      if (!("isGlide" in event || isSameCamera(rested, moved))) report(moved);
      rested = moved;
    });
    return { library, map };
  });

  useEffect(() => {
    let opened: LoadedMap | undefined;
    import("./maplibre")
      .then((library) => {
        if (!container.current) return;
        opened = open(library, container.current);
        setLoaded(opened);
      })
      .catch(() => setFailed(true));
    return () => opened?.map.remove();
  }, [container, setFailed]);

  const { width, height } = size;
  useEffect(() => {
    const canvas = loaded?.map.getCanvas().style;
    const fits = canvas?.width === `${width}px` && canvas.height === `${height}px`;
    if (!fits) loaded?.map.resize();
  }, [loaded, width, height]);

  useEffect(() => {
    if (!loaded || isSameCamera(cameraOf(loaded), camera)) return;
    loaded.map.flyTo({ ...optionsOf(camera), duration: GLIDE_MS }, { isGlide: true });
  }, [loaded, camera]);

  return loaded;
}
