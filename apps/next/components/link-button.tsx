import { buttonInk, buttonStyles } from "@dish/ui/src/elements/button";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";

interface LinkButtonProps {
  href: string;
  variant?: keyof typeof buttonInk;
  size?: "md" | "sm";
  className?: string;
  children: ReactNode;
}

export function LinkButton({
  variant = "primary",
  size,
  className,
  ...link
}: LinkButtonProps): ReactNode {
  return (
    <a
      className={mergeClasses(
        "inline-flex text-center font-semibold",
        buttonStyles({ variant, size }),
        buttonInk[variant].text,
        size === "sm" && "text-sm",
        className,
      )}
      {...link}
    />
  );
}
