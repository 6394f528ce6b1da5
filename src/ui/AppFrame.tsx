import { DarkTheme, NavigationContainer, type InitialState, type Theme } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Services } from "../app/createServices";
import { DialogProvider } from "./components/dialogs/DialogProvider";
import { ToastProvider } from "./components/feedback/ToastProvider";
import { ServicesContext } from "./hooks/useServices";
import { RootNavigator } from "./navigation/RootNavigator";
import { AccountEvents } from "./screens/account/AccountEvents";
import { colours } from "./theme/theme";

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: colours.accent,
    background: colours.background,
    card: colours.surface,
    text: colours.text,
    border: colours.divider,
    notification: colours.error,
  },
};

interface AppFrameProps {
  readonly services: Services;
  readonly initialState?: InitialState;
}

/** The providers that every screen relies on, around the navigator. */
export function AppFrame({ services, initialState }: AppFrameProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  const { session } = services;
  // A refused token starts the screens afresh at Sign-in: no form, dialog or toast stays for the next person.
  const [refusalCount, setRefusalCount] = useState(0);
  useEffect(
    () =>
      session.subscribe(() => {
        if (!session.getSnapshot().hasAnsweredSignIn) setRefusalCount((count) => count + 1);
      }),
    [session],
  );

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
        <KeyboardProvider>
          <View style={styles.fill}>
            <NavigationContainer
              key={refusalCount}
              theme={NAVIGATION_THEME}
              initialState={refusalCount === 0 ? initialState : undefined}
              documentTitle={{ enabled: false }}
            >
              <ToastProvider>
                <DialogProvider>
                  <RootNavigator />
                  <AccountEvents />
                </DialogProvider>
              </ToastProvider>
            </NavigationContainer>
          </View>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
