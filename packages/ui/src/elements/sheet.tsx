import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import { useColors } from "../theme/use-colors";

export type SheetHandle = BottomSheet;

interface SheetProps extends Omit<BottomSheetProps, "children"> {
  ref?: Ref<SheetHandle>;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** When it changes, the content scrolls back to its top. */
  scrollKey?: string;
  children: ReactNode;
}

/** Rests over a screen and is dragged between its `snapPoints`. To ask something, use `Dialog`. */
export function Sheet({ header, scrollKey, children, ...props }: SheetProps): ReactNode {
  return (
    <BottomSheet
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
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Grip() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-input/60" />
    </View>
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  const surface = {
    backgroundColor: useColors().background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    boxShadow: "0 -2px 10px rgba(0, 0, 0, 0.12)",
  };
  return <View style={[style, surface]} />;
}
