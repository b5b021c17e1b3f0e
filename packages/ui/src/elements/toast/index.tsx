import { useColors } from "@dish/ui/src/theme/use-colors";
import { announce } from "@dish/ui/src/utils/announce";
import type { ReactNode } from "react";
import { toast as silentToast, Toaster } from "sonner-native";

type Show = typeof silentToast.info;

function spoken(show: Show): Show {
  return (title, options) => {
    announce(title);
    return show(title, options);
  };
}

export const toast = Object.assign(spoken(silentToast), {
  info: spoken(silentToast.info),
  success: spoken(silentToast.success),
  error: spoken(silentToast.error),
  dismiss: silentToast.dismiss,
});

export function ToastHost(): ReactNode {
  const colors = useColors();
  return (
    <Toaster
      position="top-center"
      theme="system"
      toastOptions={{
        style: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
        titleStyle: { color: colors.foreground },
        descriptionStyle: { color: colors["muted-foreground"] },
        actionButtonStyle: {
          minHeight: 44,
          justifyContent: "center",
          borderWidth: 0,
          backgroundColor: colors["teal-soft"],
        },
        actionButtonTextStyle: { color: colors.teal },
      }}
    />
  );
}
