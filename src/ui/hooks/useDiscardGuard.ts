import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { DISCARD_CONFIRMATION } from "../components/dialogs/ConfirmDialog";
import { useDialogs } from "./useDialogs";

/**
 * Asks before a stack screen with unsaved edits is left by any route (header, gesture, Android back).
 * Returns the function to call after saving, before navigating, so that the question is skipped.
 */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmAction(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
