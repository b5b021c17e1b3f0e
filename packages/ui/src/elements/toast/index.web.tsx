import type { ColorName } from "@dish/ui/src/theme/palettes";
import { type ReactNode, useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { Toaster } from "sonner";

export { toast } from "sonner";

const fontSize = "0.875rem";
const color = (name: ColorName) => `rgb(var(--${name}))`;

const CLEAR_OF_THE_NOTCH = { top: "calc(env(safe-area-inset-top) + 16px)" };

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

/** Drawn beside the dialogs, in the page's body: from inside the app it would be under them. */
export function ToastHost(): ReactNode {
  // The website is first rendered at build time, where there is no body.
  const [body, setBody] = useState<HTMLElement>();
  useEffect(() => setBody(document.body), []);
  const toaster = (
    <Toaster
      position="top-center"
      offset={CLEAR_OF_THE_NOTCH}
      mobileOffset={CLEAR_OF_THE_NOTCH}
      theme="system"
      style={{ fontFamily: "inherit" }}
      toastOptions={LOOK}
    />
  );
  return body && createPortal(toaster, body);
}
