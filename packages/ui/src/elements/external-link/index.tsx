import { Text } from "@dish/ui/src/elements/text";
import { toast } from "@dish/ui/src/elements/toast";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { Linking, Pressable } from "react-native";
import { type ExternalLinkProps, LINK_TEXT } from "./shared";

export function ExternalLink({ href, inline, children, className }: ExternalLinkProps): ReactNode {
  // With no app to open it, showing the address is all that is left.
  const open = () => Linking.openURL(href).catch(() => toast.error(href));
  if (inline) {
    return (
      <Text role="link" onPress={open} className={mergeClasses(LINK_TEXT, className)}>
        {children}
      </Text>
    );
  }
  return (
    <Pressable role="link" onPress={open} className="min-h-11 justify-center active:opacity-60">
      <Text className={mergeClasses(LINK_TEXT, className)}>{children}</Text>
    </Pressable>
  );
}
