import type { ReactElement } from "react";
import { RaisedButton } from "../controls/RaisedButton";
import { actionBarStyles } from "../layout/ActionBar";

interface DialogActionsProps {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly isBusy?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** The usual pair of buttons for a Dialog's `actions`. */
export function DialogActions(props: DialogActionsProps): ReactElement {
  const { confirmLabel, cancelLabel = "Cancel", isDestructive, isBusy, onConfirm, onCancel } = props;
  return (
    <>
      <RaisedButton label={cancelLabel} variant="neutral" onPress={onCancel} style={actionBarStyles.button} />
      <RaisedButton
        label={confirmLabel}
        variant={isDestructive ? "destructive" : "accent"}
        isBusy={isBusy}
        onPress={onConfirm}
        style={actionBarStyles.button}
      />
    </>
  );
}
