import { X } from "@dish/ui/src/icons/x";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useModality } from "@dish/ui/src/utils/modality";
import * as DialogPrimitive from "@rn-primitives/dialog";
import { type ReactNode, useContext, useId } from "react";
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IsCovered } from "./covered";
import { IconButton } from "./icon-button";
import { KitLabels } from "./labels";
import { Heading, InheritedTextClass, Text } from "./text";

export interface DialogProps {
  open: boolean;
  onClose: () => void;
  title: string;
  description?: string;
  /** On a phone they are drawn at the root, so they see the app's providers but no nearer context. */
  children?: ReactNode;
  /** Stays in view under the scrolling content, unless large text would leave that no room. */
  footer?: ReactNode;
}

const WIDE_WINDOW = 640;

function Panel({ onClose, title, description, children, footer }: Omit<DialogProps, "open">) {
  const labels = useContext(KitLabels);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const modality = useModality();
  const footerScrolls = useIsLargeText();
  const buttons = footer ? <View className="gap-2 px-4 pt-3 pb-4">{footer}</View> : null;
  const wide = width >= WIDE_WINDOW;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className={mergeClasses("flex-1 items-center", wide ? "justify-center" : "justify-end")}
    >
      <DialogPrimitive.Overlay asChild>
        <Pressable accessible={false} tabIndex={-1} className="absolute inset-0 bg-black/50" />
      </DialogPrimitive.Overlay>
      <View
        className={mergeClasses("w-full shrink", wide && "max-w-md")}
        style={{ marginTop: insets.top }}
      >
        <DialogPrimitive.Content asChild {...modality}>
          <View
            className={mergeClasses("shrink bg-background", wide ? "rounded-2xl" : "rounded-t-2xl")}
            style={{ maxHeight: height * 0.9, paddingBottom: wide ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pt-2 pr-2 pl-4">
              {/* On a phone the title is nested text, which takes no layout of its own. */}
              <View className="flex-1 py-2">
                <DialogPrimitive.Title asChild>
                  <Heading>{title}</Heading>
                </DialogPrimitive.Title>
              </View>
              <IconButton icon={X} label={labels.close} onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className={mergeClasses("gap-3 px-4 pt-1", footer ? "pb-1" : "pb-4")}>
                {description ? (
                  <DialogPrimitive.Description asChild>
                    <Text className="text-muted-foreground">{description}</Text>
                  </DialogPrimitive.Description>
                ) : null}
                {children}
              </View>
              {footerScrolls && buttons}
            </ScrollView>
            {!footerScrolls && buttons}
          </View>
        </DialogPrimitive.Content>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Rises from the bottom on a phone, and sits in the middle of a wide window. */
export function Dialog({ open, ...panel }: DialogProps): ReactNode {
  // The portal lists dialogs without keys, so one would inherit the back key of the one before.
  const key = useId();
  // Drawn at the root, it would stay over whatever a link or a notification opens.
  const isCovered = useContext(IsCovered);
  if (!open || isCovered) return null;
  return (
    <DialogPrimitive.Root open onOpenChange={panel.onClose} style={{ position: "absolute" }}>
      <DialogPrimitive.Portal>
        <View key={key} className="absolute inset-0 web:fixed web:z-50">
          <InheritedTextClass value={undefined}>
            <Panel {...panel} />
          </InheritedTextClass>
        </View>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}
