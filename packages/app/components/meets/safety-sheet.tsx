import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Copy } from "@dish/ui/src/icons/copy";
import { Flag } from "@dish/ui/src/icons/flag";
import { Footprints } from "@dish/ui/src/icons/footprints";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

interface SafetySheetProps {
  open: boolean;
  onClose: () => void;
  confirmLabel: string;
  onConfirm: () => void;
}

export function SafetySheet({ onConfirm, ...dialog }: SafetySheetProps): ReactNode {
  const { t } = useLingui();
  const advice = [
    {
      icon: Store,
      title: t`Meet at the restaurant`,
      subtitle: t`Get there and back on your own, and keep an eye on your drink.`,
    },
    {
      icon: Copy,
      title: t`Tell someone you trust`,
      subtitle: t`“Copy my plan” on the meet gives them the place, the time and the names.`,
    },
    {
      icon: Footprints,
      title: t`Leave whenever you like`,
      subtitle: t`You owe nobody anything, whoever pays. Never send money.`,
    },
    {
      icon: Flag,
      title: t`Block or report at any time`,
      subtitle: t`We do not check who people are. In danger, call the emergency services.`,
    },
  ];
  return (
    <ConfirmDialog
      {...dialog}
      title={t`Before a romantic meet`}
      onConfirm={() => {
        dialog.onClose();
        onConfirm();
      }}
    >
      <View>
        {advice.map(({ icon, ...words }) => (
          <ListItem key={words.title} leading={<IconDisc icon={icon} tone="rose" />} {...words} />
        ))}
      </View>
    </ConfirmDialog>
  );
}
