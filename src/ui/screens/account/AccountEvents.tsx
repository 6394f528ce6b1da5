import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useToast } from "../../components/feedback/ToastProvider";
import { useServices } from "../../hooks/useServices";

/** Opens Sign-in when the server refuses the token, and announces a plan's kept version. Renders nothing. */
export function AccountEvents(): null {
  const { session, accountSync } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(
    () =>
      session.subscribe(() => {
        if (!session.getSnapshot().hasAnsweredSignIn) navigation.navigate("SignIn");
      }),
    [session, navigation],
  );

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
