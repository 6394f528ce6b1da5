import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenErrorBoundary } from "../components/feedback/ScreenErrorBoundary";
import { UnreadableDataNotice } from "../components/feedback/UnreadableDataNotice";
import { InsetBoundary } from "../components/layout/InsetBoundary";
import { CompareBar } from "../screens/compare/CompareBar";
import { DipTabScreen } from "../screens/dip/DipScreens";
import { BrandsScreen } from "../screens/brands/BrandsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { LiveScreen } from "../screens/live/LiveScreen";
import { PlannerScreen } from "../screens/planner/PlannerScreen";
import { SavedScreen } from "../screens/saved/SavedScreen";
import { CompanyScreen } from "../screens/company/CompanyScreen";
import { colours } from "../theme/theme";
import { MainHeader } from "./MainHeader";
import type { TabParamList } from "./routes";
import { TAB_OPTIONS } from "./tabOptions";

const Tab = createMaterialTopTabNavigator<TabParamList>();

export function MainTabs(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
      <InsetBoundary>
        <MainHeader />
        <Tab.Navigator
          screenOptions={{ ...TAB_OPTIONS, tabBarScrollEnabled: true, animationEnabled: !isMotionReduced }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
        >
          <Tab.Screen name="Fixtures" component={HomeScreen} />
          <Tab.Screen name="Brands" component={BrandsScreen} />

          {/* A row swipe would also switch tabs. */}
          <Tab.Screen name="Saved" component={SavedScreen} options={{ swipeEnabled: false }} />

          <Tab.Screen name="Planner" component={PlannerScreen} />

          <Tab.Screen name="Live" component={LiveScreen} />
          <Tab.Screen name="DIP" component={DipTabScreen} options={{ swipeEnabled: false }} />

          <Tab.Screen name="Company" component={CompanyScreen} />
        </Tab.Navigator>
        <CompareBar />
        <UnreadableDataNotice />
      </InsetBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colours.surface } });
