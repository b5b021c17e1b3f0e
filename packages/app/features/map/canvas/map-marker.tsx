import type { MapMarkerProps } from "@dish/app/components/map/contract";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Callout, Marker } from "react-native-maps";

/** A picture is painted a few frames after it reports having loaded. */
const LAST_PAINT_MS = 400;
/** Google's map cannot draw a callout of no size. */
const UNSEEN = { width: 1, height: 1 };

export function MapMarker({
  position,
  size,
  offset = { x: 0, y: 0 },
  layer,
  label,
  isDrawn = true,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const marker = useRef<ComponentRef<typeof Marker>>(null);
  const [isFrozen, setFrozen] = useState(false);

  useEffect(() => {
    if (!isDrawn) return;
    const timer = setTimeout(() => {
      // Android's own tracking stops a few frames after the layout, long before a photo arrives.
      marker.current?.redraw();
      setFrozen(true);
    }, LAST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [isDrawn]);

  return (
    <Marker
      ref={marker}
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={{ x: 0.5 - offset.x / size.width, y: 0.5 - offset.y / size.height }}
      centerOffset={offset}
      zIndex={layer}
      tracksViewChanges={!isFrozen}
      // Both maps give screen readers a marker's title, and ignore its view's own label.
      title={label}
      accessible
      accessibilityRole={onPress ? "button" : "image"}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View collapsable={false} style={size}>
        {children}
      </View>
      {/* In place of the bubble that a title would open. */}
      <Callout tooltip>
        <View collapsable={false} style={UNSEEN} />
      </Callout>
    </Marker>
  );
}
