import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PictureProps } from "./types";

export function Picture({
  url,
  thumbhash,
  alt,
  fit,
  fades = true,
  onLoad,
  onError,
}: PictureProps): ReactNode {
  return (
    <Image
      source={{ uri: url }}
      recyclingKey={url}
      placeholder={thumbhash ? { thumbhash } : undefined}
      placeholderContentFit={fit}
      contentFit={fit}
      transition={fades ? 120 : 0}
      accessible={alt !== ""}
      accessibilityLabel={alt}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
