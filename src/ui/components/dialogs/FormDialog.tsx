import type { ReactElement, ReactNode } from "react";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { ConfirmDialog, DISCARD_CONFIRMATION } from "./ConfirmDialog";
import { Dialog } from "./Dialog";
import { DialogActions } from "./DialogActions";
import { DialogContext } from "./DialogProvider";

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
  // Not useDialogs, which imports this module through PromptDialog.
  const showDialog = useRequiredContext(DialogContext, "DialogProvider");

  async function requestDismissal(): Promise<void> {
    const canClose =
      !isDirty ||
      (await showDialog<boolean>((close) => <ConfirmDialog {...DISCARD_CONFIRMATION} onClose={close} />));
    if (canClose) onCancel();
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
