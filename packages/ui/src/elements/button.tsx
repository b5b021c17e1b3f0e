import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useDoubleTapGuard } from "@dish/ui/src/utils/double-tap";
import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { Spinner } from "./spinner";
import { InheritedTextClass, Text } from "./text";

export const buttonStyles = cva(
  "max-w-full flex-row items-center justify-center gap-2 rounded-lg active:opacity-70 web:transition-colors",
  {
    variants: {
      variant: {
        primary: "bg-primary web:hover:bg-teal",
        secondary: "bg-muted web:hover:bg-secondary",
        outline: "border border-border bg-card web:hover:bg-muted",
        ghost: "web:hover:bg-muted",
        link: "web:hover:bg-teal-soft",
        destructive: "bg-destructive web:hover:opacity-90",
      },
      size: { md: "min-h-12 px-4 py-2", sm: "min-h-11 px-3 py-1.5" },
    },
    defaultVariants: { variant: "primary", size: "md" },
  },
);

export const buttonInk = {
  primary: { color: "primary-foreground", text: "text-primary-foreground" },
  secondary: { color: "foreground", text: "text-foreground" },
  outline: { color: "foreground", text: "text-foreground" },
  ghost: { color: "foreground", text: "text-foreground" },
  link: { color: "teal", text: "text-teal" },
  destructive: { color: "destructive-foreground", text: "text-destructive-foreground" },
} as const;

export interface ButtonProps
  extends Omit<PressableProps, "children">,
    VariantProps<typeof buttonStyles> {
  /** The words on the button; they need no `Text` around them. */
  children: ReactNode;
  icon?: Icon;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  children,
  icon: ButtonIcon,
  loading = false,
  disabled,
  variant,
  size,
  className,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const guard = useDoubleTapGuard(onPress, typeof children === "string" ? children : undefined);
  const ink = buttonInk[variant ?? "primary"];
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      {...guard}
      className={mergeClasses(buttonStyles({ variant, size }), disabled && "opacity-40", className)}
      {...props}
    >
      <InheritedTextClass value={ink.text}>
        {loading ? <Spinner color={ink.color} /> : ButtonIcon && <ButtonIcon size={18} />}
        <Text
          className={mergeClasses("shrink text-center font-semibold", size === "sm" && "text-sm")}
        >
          {children}
        </Text>
      </InheritedTextClass>
    </Pressable>
  );
}
