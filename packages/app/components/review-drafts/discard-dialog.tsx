import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function DiscardDialog(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmDialog
      {...props}
      open
      destructive
      title={t`Discard this draft?`}
      description={t`Its photo and its words are only on this device.`}
      confirmLabel={t`Discard the draft`}
    />
  );
}
