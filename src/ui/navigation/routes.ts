import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { InventoryFixture, InventoryRow } from "../../domain/inventory/inventory";
import type { Media } from "../../domain/catalogue/fixture";
import type { FixtureSnapshot } from "../../domain/dmx/plan";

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
  FixtureDetail: { readonly fixtureId: string; readonly footprint?: number | null };
  Photos: { readonly fixtureName: string; readonly photos: readonly Media[]; readonly initialIndex: number };
  Manual: { readonly manual: Media; readonly brandId: string };

  // Compare and DIP
  Compare: undefined;
  DipSwitch: {
    readonly address: number;
    readonly universe?: number;
    readonly footprint?: number;
    readonly unitName?: string;
  };

  // Planner
  Plan: { readonly planId: string };
  PlanRow: { readonly planId: string; readonly rowId: string };
  NewPlanRow: {
    readonly planId: string;
    readonly fixture: FixtureSnapshot;
    readonly opensPlanOnSave?: boolean;
  };
  PlanOrder: { readonly planId: string };
  PlanUnits: { readonly planId: string; readonly rowId?: string };
  PlanUniverses: { readonly planId: string };
  PlanTotals: { readonly planId: string };
  PlanPower: { readonly planId: string };
  AddToPlan: { readonly fixtureId: string; readonly modeId: string };

  // Account
  /** Success leads to Home, or with `returnsToCaller` back to the screen that opened Sign-in. */
  SignIn: { readonly returnsToCaller?: boolean } | undefined;
  SignInCode: { readonly email: string; readonly returnsToCaller?: boolean };
  DataCredits: undefined;
  Settings: undefined;
  Support: { readonly subject?: string; readonly message?: string } | undefined;

  // Company
  CompanyFixtures: { readonly companyId: string };
  Inventory: { readonly companyId: string; readonly locationId?: string };
  InventoryRow: { readonly companyId: string; readonly rowKey: string };
  InventoryAdd: {
    readonly companyId: string;
    readonly fixture: InventoryFixture;
    readonly locationId?: string;
  };
  InventoryEdit: { readonly companyId: string; readonly row: InventoryRow };
  Locations: { readonly companyId: string };
  PlanShortage: { readonly companyId: string; readonly planId: string };

  // Stock import and history
  StockImport: { readonly companyId: string };
  InventoryHistory: { readonly companyId: string; readonly fixtureId?: string; readonly locationId?: string };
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
