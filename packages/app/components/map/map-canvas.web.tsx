import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { useColorScheme } from "nativewind";
import { type ReactElement, useEffect, useRef } from "react";
import type { MapCanvasProps } from "./contract";
import { MapCredit } from "./map-credit";
import { LoadedMapContext, mapFailedAtom, useMaplibre } from "./use-maplibre";

export function useHasMap(): boolean {
  return !useAtomValue(mapFailedAtom);
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const loaded = useMaplibre(container, props);
  const { colorScheme = "light" } = useColorScheme();
  const {
    i18n: { locale: language },
  } = useLingui();
  const { mapStyleUrl: operatorStyle, streetMap, demo } = useServerInfo().data ?? {};
  const withSchematic = Boolean(demo) && !streetMap;
  const showsWorld = loaded !== null && props.camera.zoom < loaded.library.WORLD_MAX_ZOOM + 2;
  const closeUp = streetMap ? "streets" : withSchematic && "schematic";
  const credit = loaded && props.camera.zoom <= loaded.library.WORLD_MAX_ZOOM ? "world" : closeUp;

  useEffect(() => {
    if (!loaded || !operatorStyle) return;
    loaded.map.setStyle(operatorStyle);
    loaded.map.addControl(new loaded.library.AttributionControl(), "bottom-left");
  }, [loaded, operatorStyle]);

  useEffect(() => {
    if (!loaded || operatorStyle) return;
    const choice = {
      scheme: colorScheme,
      withWorld: showsWorld,
      withSchematic,
      streetMap,
      language,
    };
    loaded.map.setStyle(loaded.library.baseStyle(choice));
  }, [loaded, operatorStyle, colorScheme, showsWorld, withSchematic, streetMap, language]);

  return (
    <LoadedMapContext value={loaded}>
      <div
        ref={container}
        className="isolate [&_canvas]:-outline-offset-4 [&_.maplibregl-ctrl-bottom-left]:mb-5"
        style={{ position: "absolute", inset: 0 }}
      />
      {props.children}
      {!operatorStyle && credit && <MapCredit of={credit} />}
    </LoadedMapContext>
  );
}
