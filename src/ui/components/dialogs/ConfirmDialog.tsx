import type { ReactElement } from "react";
import { AppText } from "../AppText";
import { Dialog } from "./Dialog";
import { DialogActions } from "./DialogActions";

export interface Confirmation {
  readonly title: string;
  /** For a destructive action, names what will be lost. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard changes?",
  message: "What you entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  isDestructive: true,
};

interface ConfirmDialogProps extends Confirmation {
  readonly onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ title, message, onClose, ...labels }: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onDismiss={() => onClose(false)}
      actions={<DialogActions {...labels} onConfirm={() => onClose(true)} onCancel={() => onClose(false)} />}
    >
      <AppText>{message}</AppText>
    </Dialog>
  );
}
