import type { EventMessage } from "@dish/app/utils/event-message";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { router } from "expo-router";

export function showAsToast({ title, body, href }: EventMessage): void {
  toast(title, {
    description: body,
    action: href
      ? { label: t({ message: "View", context: "verb" }), onClick: () => router.push(href) }
      : undefined,
  });
}
