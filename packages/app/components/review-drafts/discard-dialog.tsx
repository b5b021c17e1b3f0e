import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import type { ReviewDraft } from "./drafts";

interface DiscardDialogProps {
  draft: ReviewDraft;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog({ draft, ...props }: DiscardDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmDialog
      {...props}
      open
      destructive
      title={t`Discard this draft?`}
      description={
        draft.attempt
          ? t`It may have arrived already. If so, it is taken back.`
          : t`Its photo and its words are only on this device.`
      }
      confirmLabel={t`Discard the draft`}
    />
  );
}
