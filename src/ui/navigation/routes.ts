import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Fixtures: { readonly brandId?: string } | undefined;
  Brands: undefined;
  Saved: undefined;
  Planner: undefined;
  Live: { readonly planId?: string } | undefined;
  DIP: undefined;
  Company: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  // Catalogue
  Downloads: undefined;

  // Fixture
  FixtureDetail: { readonly fixtureId: string };

  // Compare and DIP
  Compare: undefined;
  DipSwitch: {
    readonly address: number;
    readonly universe?: number;
    readonly footprint?: number;
    readonly unitName?: string;
  };

  // Planner
  AddToPlan: { readonly fixtureId: string; readonly modeId: string };

  // Account
  /** Success leads to Home, or with `returnsToCaller` back to the screen that opened Sign-in. */
  SignIn: { readonly returnsToCaller?: boolean } | undefined;
  SignInCode: { readonly email: string; readonly returnsToCaller?: boolean };
  DataCredits: undefined;
  Settings: undefined;
  Support: { readonly subject?: string; readonly message?: string } | undefined;

  // Company

  // Stock import and history
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends StackParamList {}
  }
}
