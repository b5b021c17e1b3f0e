import type { ReactNode } from "react";
import { Toaster } from "sonner";
import type { ColorName } from "../../theme/palettes";

export { toast } from "sonner";

const fontSize = "0.875rem";
const color = (name: ColorName) => `rgb(var(--${name}))`;

const LOOK = {
  style: {
    fontSize,
    background: color("card"),
    color: color("foreground"),
    borderColor: color("border"),
  },
  actionButtonStyle: {
    fontSize,
    height: 44,
    padding: "0 12px",
    background: color("teal-soft"),
    color: color("teal"),
  },
};

export function ToastHost(): ReactNode {
  return (
    <Toaster
      position="top-center"
      theme="system"
      style={{ fontFamily: "inherit" }}
      toastOptions={LOOK}
    />
  );
}
