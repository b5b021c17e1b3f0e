import type { ReactNode } from "react";
import { Toaster } from "sonner-native";

export { toast } from "sonner-native";

const LOOK = { actionButtonStyle: { minHeight: 44, justifyContent: "center" } } as const;

export function ToastHost(): ReactNode {
  return <Toaster position="top-center" theme="system" toastOptions={LOOK} />;
}
