import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { cva, type VariantProps } from "class-variance-authority";
import { createContext, type ReactNode, useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

/** Lets a button, a badge or a card colour the text and the icons inside it. */
export const InheritedTextClass = createContext<string | undefined>(undefined);

const textStyles = cva("text-foreground", {
  variants: {
    variant: {
      body: "text-base",
      strong: "font-semibold text-base",
      label: "font-semibold text-sm",
      muted: "text-muted-foreground text-sm",
      caption: "text-muted-foreground text-xs",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  const inherited = useContext(InheritedTextClass);
  return (
    <NativeText
      className={mergeClasses(textStyles({ variant }), inherited, className)}
      {...props}
    />
  );
}

// With no ramp, iOS multiplies a title as much as the body, and its words break on a small phone.
const headings = {
  1: { styles: "font-bold text-2xl", ramp: "largeTitle" },
  2: { styles: "font-semibold text-lg", ramp: "title2" },
  3: { styles: "font-semibold text-base", ramp: "headline" },
} as const;

export function Heading({
  level = 2,
  className,
  ...props
}: NativeTextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      dynamicTypeRamp={headings[level].ramp}
      className={mergeClasses(headings[level].styles, className)}
      {...props}
    />
  );
}
