import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import type { MapMarkerProps } from "@dish/app/components/map/contract";
import { MapMarker } from "@dish/app/features/map/canvas/map-marker";
import type { Dish } from "@dish/domain/dishes/dish";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

/** Pins are spaced for their size, so their words do not grow with large text. */
export const FIXED_SIZE = "text-[12px] leading-[16px]";

interface PhotoPinProps extends Pick<MapMarkerProps, "label" | "offset" | "onPress" | "children"> {
  of: Pick<Dish, "lat" | "lng" | "photoUrl" | "thumbhash">;
  width: number;
  frameClassName?: string;
  /** Drawn over the photo's top left corner. */
  mark?: ReactNode;
}

/** A photo over a pill, which holds the children. */
export function PhotoPin({
  of,
  width,
  frameClassName,
  mark,
  children,
  ...marker
}: PhotoPinProps): ReactNode {
  const [isDrawn, setDrawn] = useState(!of.photoUrl);
  return (
    <MapMarker position={of} size={{ width, height: 80 }} layer={3} isDrawn={isDrawn} {...marker}>
      <View className="w-full items-center pt-1">
        <View
          className={mergeClasses(
            "rounded-2xl border border-border bg-card p-0.5 shadow-md",
            frameClassName,
          )}
        >
          <DishPhoto
            of={of}
            fades={false}
            className="h-[52px] w-[52px] rounded-[13px]"
            onLoad={() => setDrawn(true)}
          />
        </View>
        <View className="-mt-2 h-[22px] flex-row items-center gap-0.5 rounded-full border border-border bg-card px-1.5 shadow-md">
          {children}
        </View>
        {mark}
      </View>
    </MapMarker>
  );
}
