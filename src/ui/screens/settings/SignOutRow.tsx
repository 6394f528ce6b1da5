import type { ReactElement } from "react";
import type { User } from "../../../domain/account/user";
import { formatCount } from "../../../domain/format/numbers";
import { SummaryRow } from "../../components/controls/SummaryRow";
import type { Confirmation } from "../../components/dialogs/ConfirmDialog";
import { useToast } from "../../components/feedback/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";

export function SignOutRow({ user }: { readonly user: User }): ReactElement {
  const { session } = useServices();
  const { confirmAction } = useDialogs();
  const showToast = useToast();
  const signOut = useAction(async () => {
    if (!(await confirmAction(createConfirmation(session.getUnsentCount())))) return;
    await session.signOut();
    showToast({ message: `Signed out of ${user.email}` });
  });
  return (
    <SummaryRow
      icon="logout"
      label="Sign out"
      description="Clears your data from this device"
      onPress={signOut.run}
    />
  );
}

function createConfirmation(unsentCount: number): Confirmation {
  if (unsentCount === 0) {
    return {
      title: "Sign out?",
      message:
        "Your favourites, plans and company inventory are removed from this device. They stay in your account, and the downloaded catalogue stays here.",
      confirmLabel: "Sign out",
    };
  }
  return {
    title: `${formatCount(unsentCount, "change")} not sent yet`,
    message:
      "Whatever hasn't reached your account is lost for good if you sign out now. To keep it, connect and sync first.",
    confirmLabel: "Sign out anyway",
    cancelLabel: "Stay signed in",
    isDestructive: true,
  };
}
