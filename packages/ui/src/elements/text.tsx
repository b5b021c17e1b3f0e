import { cva, type VariantProps } from "class-variance-authority";
import { createContext, type ReactNode, useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { cn } from "../utils/class-names";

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
  return <NativeText className={cn(textStyles({ variant }), inherited, className)} {...props} />;
}

const headingStyles = {
  1: "font-bold text-2xl",
  2: "font-semibold text-lg",
  3: "font-semibold text-base",
};

export function Heading({
  level = 2,
  className,
  ...props
}: NativeTextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={level}
      className={cn(headingStyles[level], className)}
      {...props}
    />
  );
}
