import { useOnline } from "@dish/app/provider/network/use-online";
import { Badge } from "@dish/ui/src/elements/badge";
import { WifiOff } from "@dish/ui/src/icons/wifi-off";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export function OfflineLabel({ className }: { className?: string }): ReactNode {
  const { t } = useLingui();
  if (useOnline()) return null;
  return (
    <View role="status" className={className}>
      <Badge tone="warning" icon={WifiOff} label={t`Offline · as last seen`} />
    </View>
  );
}
