import { StackActions, useNavigation } from "@react-navigation/native";
import type { FixtureSummary } from "../../domain/catalogue/fixture";
import { toInventoryFixture } from "../../domain/inventory/inventory";
import { useDialogs } from "./useDialogs";
import { useServices } from "./useServices";

/** Returns the function that opens the form for adding a fixture, or says what the user needs first. */
export function useAddToInventory(): (fixture: FixtureSummary, locationId?: string) => Promise<void> {
  const navigation = useNavigation();
  const { companies, sync } = useServices();
  const { confirmAction } = useDialogs();

  async function offerSignIn(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: sync.isOnline.getSnapshot() ? "Sign in to use an inventory" : "Sign in needed when online",
      message: "An inventory belongs to a company and is shared with its crew.",
      confirmLabel: "Sign in",
    });
    if (isConfirmed) navigation.navigate("SignIn", { returnsToCaller: true });
  }

  async function offerCompany(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: "You're not in a company yet",
      message: "Create a company or accept an invite, then add fixtures to its inventory.",
      confirmLabel: "Go to Company",
    });
    if (isConfirmed) navigation.dispatch(StackActions.popTo("Tabs", { screen: "Company" }));
  }

  return async (summary, locationId) => {
    const { userId, selectedCompany } = companies.state.getSnapshot();
    if (userId === null) return offerSignIn();
    if (selectedCompany === null) return offerCompany();
    const fixture = toInventoryFixture(summary);
    navigation.navigate("InventoryAdd", { companyId: selectedCompany.id, fixture, locationId });
  };
}
