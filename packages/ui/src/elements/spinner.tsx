import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "../theme/palettes";
import { useColors } from "../theme/use-colors";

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
