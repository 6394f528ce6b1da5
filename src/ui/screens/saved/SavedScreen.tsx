import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { TAB_OPTIONS } from "../../navigation/tabOptions";
import { colours, textStyles } from "../../theme/theme";
import { FavouritesScreen } from "./FavouritesScreen";
import { RecentsScreen } from "./RecentsScreen";

const Tab = createMaterialTopTabNavigator<{ Favourites: undefined; Recents: undefined }>();

const SAVED_TAB_OPTIONS = {
  ...TAB_OPTIONS,
  // A row swipe would also switch tabs.
  swipeEnabled: false,
  animationEnabled: false,
  tabBarActiveTintColor: colours.text,
  tabBarStyle: {
    ...TAB_OPTIONS.tabBarStyle,
    backgroundColor: colours.background,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  tabBarIndicatorStyle: { backgroundColor: colours.text },
  tabBarItemStyle: undefined,
  tabBarLabelStyle: textStyles.strong,
};

export function SavedScreen(): ReactElement {
  return (
    <Tab.Navigator screenOptions={SAVED_TAB_OPTIONS}>
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Recents" component={RecentsScreen} />
    </Tab.Navigator>
  );
}
