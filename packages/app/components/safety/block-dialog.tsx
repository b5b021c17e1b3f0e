import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { type Blockable, useBlock } from "./use-block";
import { useUnlockWarning } from "./use-unlock-warning";

interface BlockDialogProps {
  open: boolean;
  onClose: () => void;
  person: Blockable;
  onBlocked?: () => void;
}

export function BlockDialog({ open, onClose, person, onBlocked }: BlockDialogProps): ReactNode {
  const { t } = useLingui();
  const name = person.displayName;
  const { block, isBlocking } = useBlock(person, () => {
    onClose();
    onBlocked?.();
  });
  const warning = useUnlockWarning(open ? person.id : undefined);
  const effects = t`You will no longer see each other’s profile, reviews or meets, and any friendship ends. They are not told. You can undo the block in Settings.`;
  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      title={t`Block ${name}?`}
      description={warning ? `${effects}\n\n${warning}` : effects}
      confirmLabel={t`Block`}
      destructive
      loading={isBlocking}
      onConfirm={block}
    />
  );
}
