import { PortalHost } from "@rn-primitives/portal";
import type { ReactNode } from "react";
import { ToastHost } from "./toast";

/** Where dialogs and toasts are drawn: once, last, and inside every provider. */
export function OverlayHost(): ReactNode {
  return (
    <>
      <PortalHost />
      <ToastHost />
    </>
  );
}
