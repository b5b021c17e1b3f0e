import { MapMarker } from "@dish/app/features/map/canvas/map-marker";
import { DOT_SIZE, type LaidDot } from "@dish/domain/dishes/dot-layout";
import { Text } from "@dish/ui/src/elements/text";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { FIXED_SIZE } from "./photo-pin";

export const PlaceDot = memo(function PlaceDot({
  id,
  name,
  nameWidth,
  ...position
}: LaidDot): ReactNode {
  return (
    <MapMarker
      position={position}
      size={{ width: DOT_SIZE + nameWidth, height: DOT_SIZE }}
      offset={{ x: nameWidth / 2, y: 0 }}
      layer={2}
      label={name}
      onPress={() => router.push(`/place/${id}`)}
    >
      <View className="w-full flex-1 flex-row items-center gap-1 pl-2.5">
        <View className="h-3 w-3 rounded-full border-[3px] border-input bg-card" />
        {nameWidth > 0 && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            className={`shrink font-medium text-muted-foreground ${FIXED_SIZE}`}
          >
            {name}
          </Text>
        )}
      </View>
    </MapMarker>
  );
});
