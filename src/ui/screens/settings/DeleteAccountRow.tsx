import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { getAccountErrorDetails } from "../../../app/account/accountErrors";
import type { User } from "../../../domain/account/user";
import { formatList } from "../../../domain/format/text";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { useToast } from "../../components/feedback/ToastProvider";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";
import { colours } from "../../theme/theme";

export function DeleteAccountRow({ user }: { readonly user: User }): ReactElement {
  const { session } = useServices();
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const showToast = useToast();

  async function explainSoleOwnership(companyNames: readonly string[]): Promise<void> {
    const opensCompany = await confirmAction({
      title: "Hand over your company first",
      message: `You're the only owner of ${formatList(companyNames)}. Transfer ownership or delete the company, then delete your account.`,
      confirmLabel: "Go to Company",
      cancelLabel: "Not now",
    });
    if (opensCompany) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Company" }));
  }

  const deleteAccount = useAction(async () => {
    try {
      await session.deleteAccount();
      showToast({ message: "Your account has been deleted." });
    } catch (error) {
      const { companies } = getAccountErrorDetails(error);
      if (!companies) throw error;
      void explainSoleOwnership(companies.map(({ name }) => name));
    }
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: `This deletes ${user.email} with its favourites, plans and company memberships, on every device. It can't be undone, so export your data first if you want a copy.`,
      confirmLabel: "Delete account",
      isDestructive: true,
    });
    if (isConfirmed) await deleteAccount.run();
  }

  return (
    <SummaryRow
      icon="trash-can-outline"
      tone="error"
      label="Delete account"
      trailing={
        deleteAccount.isRunning ? (
          <ActivityIndicator aria-label="Deleting" color={colours.error} />
        ) : undefined
      }
      onPress={deleteAccount.isRunning ? undefined : confirmDeletion}
    />
  );
}
