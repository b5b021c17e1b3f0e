import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { ChevronLeft } from "@dish/ui/src/icons/chevron-left";
import { ChevronRight } from "@dish/ui/src/icons/chevron-right";
import { ChevronUp } from "@dish/ui/src/icons/chevron-up";
import { ZoomIn } from "@dish/ui/src/icons/zoom-in";
import { ZoomOut } from "@dish/ui/src/icons/zoom-out";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { fullCrop, inWholePixels, moved, zoomed } from "./crop-geometry";
import { KeptPhotoView } from "./kept-photo-view";
import type { KeptPhoto } from "./kept-photos";

const STEP = 0.08;
const ZOOM_STEP = 1.25;

function Thirds() {
  return (
    <>
      <View className="absolute inset-x-1/3 inset-y-0 border-white/60 border-x" />
      <View className="absolute inset-x-0 inset-y-1/3 border-white/60 border-y" />
    </>
  );
}

interface CropDialogProps {
  photo: KeptPhoto;
  onCrop: (photo: KeptPhoto) => void;
  onClose: () => void;
}

/** The system's crop is always square on iOS and absent in a browser, so this one serves all. */
export function CropDialog({ photo, onCrop, onClose }: CropDialogProps): ReactNode {
  const { t } = useLingui();
  const [crop, setCrop] = useState(photo.crop ?? fullCrop(photo));
  const [frameWidth, setFrameWidth] = useState(1);
  const move = (right: number, down: number) => setCrop((now) => moved(photo, now, right, down));
  const zoom = (factor: number) => setCrop((now) => zoomed(photo, now, factor));

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) => move(-changeX / frameWidth, -changeY / frameWidth)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => zoom(scaleChange)),
  );

  return (
    <ConfirmDialog
      open
      title={t`Crop the photo`}
      description={t`Drag to frame the dish, and pinch to zoom.`}
      confirmLabel={t`Done`}
      onClose={onClose}
      onConfirm={() => onCrop({ ...photo, crop: inWholePixels(crop) })}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
        >
          <KeptPhotoView photo={{ ...photo, crop }} alt={t`Your photo`} />
          <Thirds />
        </View>
      </GestureDetector>
      <View className="flex-row justify-between">
        <View className="flex-row">
          <IconButton icon={ZoomOut} label={t`Zoom out`} onPress={() => zoom(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label={t`Zoom in`} onPress={() => zoom(ZOOM_STEP)} />
        </View>
        <View className="flex-row">
          <IconButton
            icon={ChevronLeft}
            label={t`Move the frame left`}
            onPress={() => move(-STEP, 0)}
          />
          <IconButton
            icon={ChevronUp}
            label={t`Move the frame up`}
            onPress={() => move(0, -STEP)}
          />
          <IconButton
            icon={ChevronDown}
            label={t`Move the frame down`}
            onPress={() => move(0, STEP)}
          />
          <IconButton
            icon={ChevronRight}
            label={t`Move the frame right`}
            onPress={() => move(STEP, 0)}
          />
        </View>
      </View>
    </ConfirmDialog>
  );
}
