import { type ReactNode, useContext } from "react";
import { Button } from "./button";
import { Dialog, type DialogProps } from "./dialog";
import { KitLabels } from "./labels";

interface ConfirmDialogProps extends Omit<DialogProps, "footer"> {
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays open, so that a failure can be shown in it: close it on success. */
  onConfirm: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  loading,
  disabled,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  const labels = useContext(KitLabels);
  const footer = (
    <>
      <Button
        variant={destructive ? "destructive" : "primary"}
        loading={loading}
        disabled={disabled}
        onPress={() => onConfirm()}
      >
        {confirmLabel}
      </Button>
      <Button variant="outline" onPress={() => dialog.onClose()}>
        {cancelLabel ?? labels.cancel}
      </Button>
    </>
  );
  return <Dialog {...dialog} footer={footer} />;
}
