import type { ReactNode } from "react";
import { Toaster } from "sonner-native";

export { toast } from "sonner-native";

export function ToastHost(): ReactNode {
  return <Toaster position="top-center" theme="system" />;
}
