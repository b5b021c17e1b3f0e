import { STREET_ZOOM } from "@dish/app/components/map/camera";
import { MapCanvas, useHasMap } from "@dish/app/components/map/map-canvas";
import { useSize } from "@dish/app/components/map/use-size";
import type { Position } from "@dish/domain/geo/position";
import { Button } from "@dish/ui/src/elements/button";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Text } from "@dish/ui/src/elements/text";
import { LocateFixed } from "@dish/ui/src/icons/locate-fixed";
import { useColors } from "@dish/ui/src/theme/use-colors";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useLocate } from "./use-locate";

interface PositionPickerProps {
  value: Position;
  onChange: (position: Position) => void;
  initialZoom?: number;
  className?: string;
}

/** Its tip is the middle of its lower edge. */
function Pin() {
  const { primary, card } = useColors();
  return (
    <Svg aria-hidden width={30} height={40} viewBox="0 0 30 40">
      <Path d="M15 40C6 30 0 23 0 15a15 15 0 0 1 30 0c0 8-6 15-15 25Z" fill={primary} />
      <Circle cx={15} cy={15} r={6} fill={card} />
    </Svg>
  );
}

/** A map that is moved under a fixed pin. With no map to draw, it offers the device's position. */
export function PositionPicker({
  value: { lat, lng },
  onChange,
  initialZoom = STREET_ZOOM,
  className,
}: PositionPickerProps): ReactNode {
  const { t } = useLingui();
  const [size, onLayout] = useSize();
  // Held here, since `value` reaches a dialog a render late and the map would start back for the old one.
  const [camera, setCamera] = useState({ lat, lng, zoom: initialZoom });
  useEffect(() => setCamera(({ zoom }) => ({ lat, lng, zoom })), [lat, lng]);
  const { locate, isLocating } = useLocate(onChange);

  if (!useHasMap()) {
    return (
      <View className="gap-2">
        <Text variant="muted">{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</Text>
        <Button variant="outline" icon={LocateFixed} loading={isLocating} onPress={locate}>
          {t`Use my location`}
        </Button>
      </View>
    );
  }

  return (
    <View
      className={mergeClasses("h-56 overflow-hidden rounded-xl bg-muted", className)}
      onLayout={onLayout}
    >
      {size && (
        <MapCanvas
          camera={camera}
          size={size}
          label={t`Move the map under the pin`}
          onMoved={(moved) => {
            setCamera(moved);
            onChange({ lat: moved.lat, lng: moved.lng });
          }}
        />
      )}
      <View className="pointer-events-none absolute inset-0 items-center justify-center pb-10">
        <Pin />
      </View>
      <IconButton
        variant="floating"
        icon={LocateFixed}
        label={t`Use my location`}
        className="absolute right-2 bottom-2"
        disabled={isLocating}
        onPress={locate}
      />
    </View>
  );
}
