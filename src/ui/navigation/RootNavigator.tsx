import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenErrorBoundary } from "../components/feedback/ScreenErrorBoundary";
import { DipSwitchScreen } from "../screens/dip/DipScreens";
import { MainTabs } from "./MainTabs";
import type { StackParamList } from "./routes";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      screenLayout={({ children, navigation }) => (
        <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />

      {/* Catalogue */}

      {/* Fixture */}

      {/* Compare and DIP */}
      <Stack.Screen name="DipSwitch" component={DipSwitchScreen} />

      {/* Planner */}

      {/* Account */}

      {/* Company */}

      {/* Stock import and history */}
    </Stack.Navigator>
  );
}
