import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useDoubleTapGuard } from "@dish/ui/src/utils/double-tap";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View, type ViewProps } from "react-native";

const CARD = "gap-2 rounded-xl border border-border bg-card p-3";

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses(CARD, className)} {...props} />;
}

/** Around `ListItem`s and toggles, which bring their own padding. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return <Card className="gap-0 py-1">{children}</Card>;
}

/** Must hold no other control: screen readers cannot reach a button inside a button. */
export function PressableCard({ className, onPress, ...props }: PressableProps): ReactNode {
  const guard = useDoubleTapGuard(onPress);
  return (
    <Pressable
      role="button"
      {...guard}
      className={mergeClasses(CARD, "active:opacity-70 web:hover:border-input", className)}
      {...props}
    />
  );
}
