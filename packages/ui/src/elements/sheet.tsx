import { useColors } from "@dish/ui/src/theme/use-colors";
import { NEVER_SCROLLS, onKeyboardFocus } from "@dish/ui/src/utils/keyboard-focus";
import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
  BottomSheetScrollView,
  useBottomSheet,
} from "@gorhom/bottom-sheet";
import type { ReactNode, Ref } from "react";
import { View } from "react-native";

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
export function Sheet({
  header,
  scrollKey,
  containerStyle,
  children,
  ...props
}: SheetProps): ReactNode {
  return (
    <BottomSheet
      // As shipped, the sheet is one "adjustable" element, which hides its content from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enableDynamicSizing={false}
      handleComponent={Grip}
      backgroundComponent={Surface}
      containerStyle={[NEVER_SCROLLS, containerStyle]}
      {...props}
    >
      {header}
      <BottomSheetScrollView
        key={scrollKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      >
        <Content>{children}</Content>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Content({ children }: { children: ReactNode }) {
  const { expand } = useBottomSheet();
  return <View {...onKeyboardFocus(expand)}>{children}</View>;
}

function Grip() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-10 rounded-full bg-input/60" />
    </View>
  );
}

function Surface({ style }: BottomSheetBackgroundProps) {
  const { background, border } = useColors();
  const surface = {
    backgroundColor: background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    // The hairline is for dark, where the shadow does not show.
    boxShadow: `0 -1px 0 ${border}, 0 -2px 10px rgba(0, 0, 0, 0.12)`,
  };
  return <View style={[style, surface]} />;
}
