import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "./camera";

/** A view's size, null until it is laid out. A hidden screen measures 0, which is ignored. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    const isSame = width === size?.width && height === size.height;
    if (width > 0 && height > 0 && !isSame) setSize({ width, height });
  }
  return [size, onLayout];
}
