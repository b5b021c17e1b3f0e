import { usePosition } from "@dish/app/components/location/use-position";
import { MapMarker } from "@dish/app/features/map/canvas/map-marker";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

const SIZE = { width: 40, height: 40 };

export function PositionDot(): ReactNode {
  const { t } = useLingui();
  const { position } = usePosition();
  if (!position) return null;
  return (
    <MapMarker position={position} size={SIZE} layer={1} label={t`You are here`}>
      <View className="w-full flex-1 items-center justify-center rounded-full bg-primary/20">
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-primary" />
      </View>
    </MapMarker>
  );
}
