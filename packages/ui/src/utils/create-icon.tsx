import { InheritedTextClass } from "@dish/ui/src/elements/text";
import type { LucideIcon, LucideProps } from "lucide-react-native";
import { cssInterop } from "nativewind";
import { type ComponentType, useContext } from "react";
import { mergeClasses } from "./class-names";

export interface IconProps {
  /** Sets the colour, as on text: `text-primary`. */
  className?: string;
  size?: number;
  strokeWidth?: number;
  filled?: boolean;
}

export type Icon = ComponentType<IconProps>;

function Drawing({
  glyph: Glyph,
  filled,
  ...props
}: LucideProps & IconProps & { glyph: LucideIcon }) {
  return <Glyph aria-hidden fill={filled ? (props.color ?? "currentColor") : "none"} {...props} />;
}

const StyledDrawing = cssInterop(Drawing, {
  className: { target: "style", nativeStyleToProp: { color: true } },
});

export function createIcon(glyph: LucideIcon): Icon {
  return function ThemedIcon({ className, size = 20, ...props }) {
    const classes = mergeClasses(
      "shrink-0 text-foreground",
      useContext(InheritedTextClass),
      className,
    );
    return <StyledDrawing glyph={glyph} size={size} className={classes} {...props} />;
  };
}
