import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Heading } from "./text";

export const READABLE_COLUMN = "w-full max-w-2xl self-center";

export interface ScreenProps {
  /** Left out, there is no header. */
  title?: string;
  /** Before the title: the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A tab's own screen: a large title, and the tab bar below in place of the home bar. */
  tab?: boolean;
  /** The content runs under the status bar and has no padding, as for a photo at the top. */
  bleed?: boolean;
  /** Turn it off around a `List`, which scrolls and pads by itself. */
  scroll?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
  className?: string;
}

export function Screen({
  title,
  leading,
  actions,
  tab,
  bleed,
  scroll = true,
  refreshControl,
  footer,
  children,
  className,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{
        paddingTop: bleed ? 0 : insets.top,
        paddingBottom: tab ? 0 : insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {title !== undefined && (
          <View
            className={mergeClasses(
              READABLE_COLUMN,
              "min-h-14 flex-row items-center gap-1 px-4 py-1",
              tab && "flex-wrap pt-4 pb-2",
            )}
          >
            {leading ? <View className="-ml-3">{leading}</View> : null}
            <Heading
              level={1}
              numberOfLines={2}
              className={mergeClasses(
                "min-w-0",
                tab ? "shrink grow text-3xl" : "flex-1 font-semibold text-xl",
              )}
            >
              {title}
            </Heading>
            {actions}
          </View>
        )}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerClassName="grow"
          >
            <View
              className={mergeClasses(
                READABLE_COLUMN,
                "grow gap-4 pb-6",
                !bleed && "px-4 pt-1",
                className,
              )}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View className={mergeClasses(READABLE_COLUMN, "flex-1", className)}>{children}</View>
        )}
        {footer ? (
          <View className="border-border border-t">
            <View className={mergeClasses(READABLE_COLUMN, "gap-2 px-4 py-3")}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
