import type { ReactNode } from "react";
import { Toaster } from "sonner";

export { toast } from "sonner";

export function ToastHost(): ReactNode {
  return (
    <Toaster position="top-center" theme="system" toastOptions={{ style: { fontSize: 14 } }} />
  );
}
