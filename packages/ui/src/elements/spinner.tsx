import type { ColorName } from "@dish/ui/src/theme/palettes";
import { useColors } from "@dish/ui/src/theme/use-colors";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

interface SpinnerProps {
  /** Leave it out where words beside the spinner already say what is going on. */
  label?: string;
  color?: ColorName;
  className?: string;
}

export function Spinner({ label, color = "primary", className }: SpinnerProps): ReactNode {
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={colors[color]}
      className={className}
    />
  );
}
