import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenErrorBoundary } from "../components/feedback/ScreenErrorBoundary";
import { CompareScreen } from "../screens/compare/CompareScreen";
import { DipSwitchScreen } from "../screens/dip/DipScreens";
import { useServices } from "../hooks/useServices";
import { SignInCodeScreen } from "../screens/account/SignInCodeScreen";
import { SignInScreen } from "../screens/account/SignInScreen";
import { DataCreditsScreen } from "../screens/settings/DataCreditsScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { SupportScreen } from "../screens/settings/SupportScreen";
import { InventoryAddScreen } from "../editors/InventoryAddScreen";
import { InventoryEditScreen } from "../editors/InventoryEditScreen";
import { CompanyFixturesScreen } from "../screens/company/CompanyFixturesScreen";
import { PlanShortageScreen } from "../screens/company/PlanShortageScreen";
import { InventoryRowScreen } from "../screens/inventory/InventoryRowScreen";
import { InventoryScreen } from "../screens/inventory/InventoryScreen";
import { LocationsScreen } from "../screens/inventory/LocationsScreen";
import { DownloadsScreen } from "../screens/downloads/DownloadsScreen";
import { FixtureDetailScreen } from "../screens/fixture/FixtureDetailScreen";
import { ManualScreen } from "../screens/fixture/ManualScreen";
import { PhotoViewerScreen } from "../screens/fixture/PhotoViewerScreen";
import { AddToPlanScreen } from "../screens/planner/AddToPlanScreen";
import { NewPlanRowScreen } from "../screens/planner/NewPlanRowScreen";
import { PlanScreen } from "../screens/planner/PlanScreen";
import { PlanOrderScreen } from "../screens/planner/PlanOrderScreen";
import { PlanPowerScreen } from "../screens/planner/PlanPowerScreen";
import { PlanRowScreen } from "../screens/planner/PlanRowScreen";
import { PlanTotalsScreen } from "../screens/planner/PlanTotalsScreen";
import { PlanUnitsScreen } from "../screens/planner/PlanUnitsScreen";
import { PlanUniversesScreen } from "../screens/planner/universes/PlanUniversesScreen";
import { InventoryHistoryScreen } from "../screens/inventoryHistory/InventoryHistoryScreen";
import { StockImportScreen } from "../screens/stockImport/StockImportScreen";
import { MainTabs } from "./MainTabs";
import type { StackParamList } from "./routes";

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const { hasAnsweredSignIn } = useServices().session.getSnapshot();
  return (
    <Stack.Navigator
      initialRouteName={hasAnsweredSignIn ? "Tabs" : "SignIn"}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? "none" : "default" }}
      screenLayout={({ children, navigation }) => (
        <ScreenErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ScreenErrorBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />

      {/* Catalogue */}
      <Stack.Screen name="Downloads" component={DownloadsScreen} />

      {/* Fixture */}
      <Stack.Screen name="FixtureDetail" component={FixtureDetailScreen} />
      <Stack.Screen name="Photos" component={PhotoViewerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Manual" component={ManualScreen} />

      {/* Compare and DIP */}
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="DipSwitch" component={DipSwitchScreen} />

      {/* Planner */}
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="PlanRow" component={PlanRowScreen} />
      <Stack.Screen name="NewPlanRow" component={NewPlanRowScreen} />
      <Stack.Screen name="PlanOrder" component={PlanOrderScreen} />
      <Stack.Screen name="PlanUnits" component={PlanUnitsScreen} />
      <Stack.Screen name="PlanUniverses" component={PlanUniversesScreen} />
      <Stack.Screen name="PlanTotals" component={PlanTotalsScreen} />
      <Stack.Screen name="PlanPower" component={PlanPowerScreen} />
      <Stack.Screen name="AddToPlan" component={AddToPlanScreen} />

      {/* Account */}
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="DataCredits" component={DataCreditsScreen} />

      {/* Company */}
      <Stack.Screen name="CompanyFixtures" component={CompanyFixturesScreen} />
      <Stack.Screen name="Inventory" component={InventoryScreen} />
      <Stack.Screen name="InventoryRow" component={InventoryRowScreen} />
      <Stack.Screen name="InventoryAdd" component={InventoryAddScreen} />
      <Stack.Screen name="InventoryEdit" component={InventoryEditScreen} />
      <Stack.Screen name="Locations" component={LocationsScreen} />
      <Stack.Screen name="PlanShortage" component={PlanShortageScreen} />

      {/* Stock import and history */}
      <Stack.Screen name="StockImport" component={StockImportScreen} />
      <Stack.Screen name="InventoryHistory" component={InventoryHistoryScreen} />
    </Stack.Navigator>
  );
}
