import type { ReactNode } from "react";
import { Toaster } from "sonner";

export { toast } from "sonner";

export function ToastHost(): ReactNode {
  return (
    <Toaster
      position="top-center"
      theme="system"
      style={{ fontFamily: "inherit" }}
      toastOptions={{ style: { fontSize: 14 } }}
    />
  );
}
