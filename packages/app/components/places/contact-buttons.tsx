import { Button, type ButtonProps } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { Globe } from "@dish/ui/src/icons/globe";
import { Phone } from "@dish/ui/src/icons/phone";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Linking } from "react-native";

type Look = Pick<ButtonProps, "variant" | "size" | "className">;

export function CallButton({ phone, ...look }: { phone: string | null } & Look): ReactNode {
  const { t } = useLingui();
  if (!phone) return null;
  const url = `tel:${phone.replace(/[^+\d]/g, "")}`;
  const call = () =>
    Linking.openURL(url).catch(async () => {
      // iOS also reports a failure when its own "Call?" is cancelled.
      const canCall = await Linking.canOpenURL(url).catch(() => false);
      if (!canCall) toast.error(t`This device cannot call. The number is ${phone}.`);
    });
  return (
    <Button variant="outline" icon={Phone} aria-label={t`Call ${phone}`} onPress={call} {...look}>
      {t`Call`}
    </Button>
  );
}

export function WebsiteButton({ website, ...look }: { website: string | null } & Look): ReactNode {
  const { t } = useLingui();
  if (!website) return null;
  const open = () =>
    Linking.openURL(website).catch(() => toast.error(t`No browser could be opened.`));
  return (
    <Button variant="outline" icon={Globe} onPress={open} {...look}>
      {t`Website`}
    </Button>
  );
}
