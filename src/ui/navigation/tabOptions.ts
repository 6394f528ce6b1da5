import type { MaterialTopTabNavigationOptions } from "@react-navigation/material-top-tabs";
import { colours, fontSizes, sizes, spacing, textStyles } from "../theme/theme";

export const TAB_OPTIONS = {
  lazy: true,
  tabBarActiveTintColor: colours.accent,
  tabBarInactiveTintColor: colours.textSecondary,
  tabBarPressColor: colours.pressed,
  tabBarStyle: { backgroundColor: colours.surface, elevation: 0, boxShadow: "none" },
  tabBarIndicatorStyle: { height: 3, backgroundColor: colours.accent },
  tabBarItemStyle: { width: "auto", minHeight: sizes.touchTarget, paddingHorizontal: spacing.md + 2 },
  tabBarLabelStyle: { ...textStyles.overline, fontSize: fontSizes.sm, margin: 0 },
} satisfies MaterialTopTabNavigationOptions;
