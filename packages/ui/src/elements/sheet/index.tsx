import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { CONTENT_PADDING, Grip, type SheetProps, useSurface } from "./shared";

export type { SheetHandle } from "./shared";

/** Rests over a screen and is dragged between its `snapPoints`. To ask something, use `Dialog`. */
export function Sheet({ ref, header, scrollKey, children, ...props }: SheetProps): ReactNode {
  return (
    <BottomSheet
      ref={ref as Ref<BottomSheet>}
      // As shipped, the sheet is one "adjustable" element, which hides its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      handleComponent={Grip}
      backgroundComponent={Surface}
      {...props}
    >
      {header}
      <BottomSheetScrollView
        key={scrollKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_PADDING}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useSurface()]} />;
}
