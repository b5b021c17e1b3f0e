import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { EventMessage } from "../../features/notifications/event-message";

export function showAsToast({ title, body, href }: EventMessage): void {
  toast(title, {
    description: body,
    action: href
      ? { label: t({ message: "View", context: "verb" }), onClick: () => router.push(href) }
      : undefined,
  });
}
