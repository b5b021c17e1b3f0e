import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

const iconButtonStyles = cva("items-center justify-center active:opacity-70", {
  variants: {
    variant: {
      ghost: "h-11 w-11 rounded-full web:hover:bg-muted",
      outline: "h-12 w-12 rounded-lg border border-border bg-card web:hover:bg-muted",
      floating: "h-11 w-11 rounded-full bg-card shadow-md web:hover:bg-muted",
    },
  },
  defaultVariants: { variant: "ghost" },
});

interface IconButtonProps
  extends Omit<PressableProps, "children">,
    VariantProps<typeof iconButtonStyles> {
  icon: Icon;
  /** Read by screen readers in place of the icon. */
  label: string;
  filled?: boolean;
  iconClassName?: string;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  filled,
  variant,
  className,
  iconClassName,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        iconButtonStyles({ variant }),
        props.disabled && "opacity-40",
        className,
      )}
      {...props}
    >
      <ButtonIcon size={22} filled={filled} className={iconClassName} />
    </Pressable>
  );
}
