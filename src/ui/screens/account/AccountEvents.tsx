import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useToast } from "../../components/feedback/ToastProvider";
import { useServices } from "../../hooks/useServices";

/** Announces a plan's kept version. Renders nothing. */
export function AccountEvents(): null {
  const { accountSync } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(
    () =>
      accountSync.latestConflictCopy.subscribe(() => {
        const name = accountSync.latestConflictCopy.getSnapshot()?.name;
        showToast({
          message: `A plan was edited on two devices. Both versions are kept: see “${name}”.`,
          action: {
            label: "Plans",
            onPress: () => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Planner" })),
          },
        });
      }),
    [accountSync, navigation, showToast],
  );

  return null;
}
