import { pointsFrom } from "@dish/app/components/map/camera";
import type { MapMarkerProps } from "@dish/app/components/map/contract";
import { LoadedMapContext } from "@dish/app/components/map/use-maplibre";
import { type ReactElement, use, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { CameraContext } from "./camera-context";

export function MapMarker({
  position: { lat, lng },
  size,
  offset: { x, y } = { x: 0, y: 0 },
  layer,
  label,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const loaded = use(LoadedMapContext);
  const camera = use(CameraContext);
  const [element] = useState(() => document.createElement("div"));

  useEffect(() => {
    if (!loaded) return;
    element.style.zIndex = String(layer);
    const marker = new loaded.library.Marker({ element, offset: [x, y] });
    marker.setLngLat({ lat, lng }).addTo(loaded.map);
    return () => void marker.remove();
  }, [loaded, element, lat, lng, x, y, layer]);

  const style = { ...size, display: "flex", flexDirection: "column" } as const;
  const content = onPress ? (
    <button
      type="button"
      aria-label={label}
      onClick={onPress}
      className="transition-transform hover:scale-105 active:scale-95"
      style={style}
    >
      {children}
    </button>
  ) : (
    <div role="img" aria-label={label} style={style}>
      {children}
    </div>
  );
  if (loaded || !camera) return createPortal(content, element);

  const from = pointsFrom(camera, { lat, lng });
  const left = `calc(50% + ${from.x + x - size.width / 2}px)`;
  const top = `calc(50% + ${from.y + y - size.height / 2}px)`;
  return <div style={{ position: "absolute", left, top, zIndex: layer }}>{content}</div>;
}
