import { registerRootComponent } from "expo";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { parseApiBaseUrl } from "./src/config/apiBaseUrl";
import { createNativeAdapters } from "./src/device/native/createNativeAdapters";
import { RigbookApp } from "./src/ui/RigbookApp";

void preventAutoHideAsync();

const device = createNativeAdapters(parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__));

registerRootComponent(() => createElement(RigbookApp, { device, onLaunched: hideSplashScreen }));
