import { useAnnouncement } from "@dish/ui/src/utils/announce";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Sits at the end of the label's line, such as "12 / 500". */
  counter?: string;
  className?: string;
}

/** The look of a box that is typed into or pressed to choose. */
export function fieldBox(error?: string): string {
  return mergeClasses(
    "min-h-12 rounded-lg border bg-card px-3",
    error ? "border-destructive" : "border-input",
  );
}

/** A label, any control, and its error or hint. */
export function Field({
  label,
  hint,
  error,
  counter,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={mergeClasses("gap-1.5", className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" className="shrink-0">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? <Text variant="muted">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ children }: { children: string }): ReactNode {
  useAnnouncement(children);
  return (
    <Text role="alert" aria-live="polite" className="text-destructive text-sm">
      {children}
    </Text>
  );
}
