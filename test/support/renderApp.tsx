import { configure, render, userEvent } from "@testing-library/react-native";
import { loadAsync as loadFonts } from "expo-font";
import { Dimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createServices, type Services } from "../../src/app/createServices";
import { AppFrame } from "../../src/ui/AppFrame";
import type { StackParamList, TabParamList } from "../../src/ui/navigation/routes";
import { FONT_ASSETS } from "../../src/ui/theme/fontAssets";
import { FakeDevice } from "./FakeDevice";

configure({ asyncUtilTimeout: 15_000 });

interface RenderOptions {
  readonly device?: FakeDevice;
  /** Services that the test has already created and filled; otherwise they are created from `device`. */
  readonly services?: Services;
  readonly tab?: keyof TabParamList;
  /** A stack screen to open above the tabs. */
  readonly route?: { readonly name: keyof StackParamList; readonly params?: object };
  readonly width?: number;
}

/** Renders the whole app on in-memory adapters. */
export async function renderApp(options: RenderOptions = {}) {
  const { tab = "Saved", route, width = 390 } = options;
  const services = options.services ?? (await createServices(options.device ?? new FakeDevice()));
  const window = { width, height: 844, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  await loadFonts(FONT_ASSETS);
  const tabsRoute = { name: "Tabs", params: { screen: tab } };
  render(
    <SafeAreaProvider>
      <AppFrame services={services} initialState={{ routes: route ? [tabsRoute, route] : [tabsRoute] }} />
    </SafeAreaProvider>,
  );
  return { services, device: services.device as FakeDevice, user: userEvent.setup() };
}
