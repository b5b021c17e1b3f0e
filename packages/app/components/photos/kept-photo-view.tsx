import { Photo } from "@dish/ui/src/elements/photo";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";
import { fullCrop, PHOTO_ASPECT } from "./crop-geometry";
import { type KeptPhoto, useKeptPhotoUri } from "./kept-photos";

const percent = (part: number, whole: number) => `${(100 * part) / whole}%` as const;

interface KeptPhotoViewProps {
  photo: KeptPhoto;
  alt: string;
  /** Gives the width. The height follows. */
  className?: string;
}

export function KeptPhotoView({ photo, alt, className }: KeptPhotoViewProps): ReactNode {
  const crop = photo.crop ?? fullCrop(photo);
  return (
    <View
      className={mergeClasses("overflow-hidden rounded-xl bg-muted", className)}
      style={{ aspectRatio: PHOTO_ASPECT }}
    >
      <Photo
        url={useKeptPhotoUri(photo.name)}
        alt={alt}
        className="absolute rounded-none"
        style={{
          left: percent(-crop.x, crop.width),
          top: percent(-crop.y, crop.height),
          width: percent(photo.width, crop.width),
          height: percent(photo.height, crop.height),
        }}
      />
    </View>
  );
}
