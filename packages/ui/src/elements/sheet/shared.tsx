import { useColors } from "@dish/ui/src/theme/use-colors";
import type { ReactNode, Ref } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

export interface SheetHandle {
  snapToIndex(index: number): void;
}

export interface SheetProps {
  ref?: Ref<SheetHandle>;
  /** Its heights in points, lowest first. */
  snapPoints: number[];
  onChange?: (index: number) => void;
  containerStyle?: StyleProp<ViewStyle>;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** When it changes, the content scrolls back to its top. */
  scrollKey?: string;
  children: ReactNode;
}

export const CONTENT_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

export function Grip(): ReactNode {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-input/60" />
    </View>
  );
}

export function useSurface(): ViewStyle {
  const { background, border } = useColors();
  return {
    backgroundColor: background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    // The hairline is for dark, where the shadow does not show.
    boxShadow: `0 -1px 0 ${border}, 0 -2px 10px rgba(0, 0, 0, 0.12)`,
  };
}
