import { useMemo } from "react";
import { ConfirmDialog, type Confirmation } from "../components/dialogs/ConfirmDialog";
import { DialogContext, type ShowDialog } from "../components/dialogs/DialogProvider";
import { OptionDialog, type OptionChoice } from "../components/dialogs/OptionDialog";
import { PromptDialog, type Prompt } from "../components/dialogs/PromptDialog";
import { useRequiredContext } from "./useRequiredContext";

/** A promise that resolves to null means that the user dismissed the dialog. */
export interface Dialogs {
  readonly showDialog: ShowDialog;
  readonly confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  readonly chooseOption: <T>(choice: OptionChoice<T>) => Promise<T | null>;
  readonly promptValue: <T>(prompt: Prompt<T>) => Promise<T | null>;
}

export function useDialogs(): Dialogs {
  const showDialog = useRequiredContext(DialogContext, "DialogProvider");
  return useMemo<Dialogs>(
    () => ({
      showDialog,
      confirmAction: async (confirmation) =>
        (await showDialog<boolean>((close) => <ConfirmDialog {...confirmation} onClose={close} />)) === true,
      chooseOption: <T,>(choice: OptionChoice<T>) =>
        showDialog<T>((close) => <OptionDialog {...choice} onClose={close} />),
      promptValue: <T,>(prompt: Prompt<T>) =>
        showDialog<T>((close) => <PromptDialog {...prompt} onClose={close} />),
    }),
    [showDialog],
  );
}
