import type { ReactElement, ReactNode } from "react";
import { DISCARD_CONFIRMATION } from "../../components/dialogs/ConfirmDialog";
import { Dialog } from "../../components/dialogs/Dialog";
import { DialogActions } from "../../components/dialogs/DialogActions";
import { useDialogs } from "../../hooks/useDialogs";

interface FormDialogProps {
  readonly title: string;
  readonly confirmLabel: string;
  readonly isDirty: boolean;
  readonly isBusy?: boolean;
  readonly onSubmit: () => void;
  readonly onCancel: () => void;
  readonly children: ReactNode;
}

/** A dialog of form fields that asks before a dismissal discards typed text. */
export function FormDialog({
  title,
  isDirty,
  onSubmit,
  onCancel,
  children,
  ...actions
}: FormDialogProps): ReactElement {
  const { confirmAction } = useDialogs();

  async function requestDismissal(): Promise<void> {
    if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) onCancel();
  }

  return (
    <Dialog
      title={title}
      onDismiss={requestDismissal}
      actions={<DialogActions {...actions} onConfirm={onSubmit} onCancel={onCancel} />}
    >
      {children}
    </Dialog>
  );
}
