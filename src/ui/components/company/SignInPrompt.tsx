import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useIsServerReachable } from "../../hooks/useIsServerReachable";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { RaisedButton } from "../controls/RaisedButton";
import { StatusMessage } from "../feedback/StatusMessage";

/** The signed-out state of every company screen. */
export function SignInPrompt(): ReactElement {
  const navigation = useNavigation();
  const { sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const isReachable = useIsServerReachable();
  return (
    <StatusMessage
      icon={isReachable ? "account-group-outline" : "cloud-off-outline"}
      title={isReachable ? "One inventory for the whole crew" : "Sign in needed when online"}
      message={
        isReachable
          ? "Sign in to create a company or join one, and count and move stock together, even with no signal."
          : "Companies need an account. Everything else in Rigbook works without one."
      }
    >
      {isOnline && (
        <RaisedButton
          label="Sign in"
          variant="accent"
          onPress={() => navigation.navigate("SignIn", { returnsToCaller: true })}
        />
      )}
    </StatusMessage>
  );
}
