// Lets this file import other TypeScript files.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { parseApiBaseUrl } from "./src/config/apiBaseUrl";

const BACKGROUND_COLOUR = "#002b36";

/** Added by the project template or by libraries, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  "ACCESS_WIFI_STATE",
  "DOWNLOAD_WITHOUT_NOTIFICATION",
  "READ_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
  "WAKE_LOCK",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

// Expo sets NODE_ENV to "production" while it makes a release bundle, which embeds the address.
if (process.env.NODE_ENV === "production") parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, false);

/** The development variant installs beside the release, and may use HTTP on the local network. */
const isDevelopment = process.env.APP_VARIANT === "development";
const applicationId = isDevelopment ? "app.rigbook.dev" : "app.rigbook";

const config: ExpoConfig = {
  name: isDevelopment ? "Rigbook Dev" : "Rigbook",
  slug: "rigbook",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOUR,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment },
    },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: BACKGROUND_COLOUR,
    },
  },
  plugins: [
    ["expo-dev-client", { addGeneratedScheme: isDevelopment }],
    [
      "expo-splash-screen",
      { image: "./assets/splash-icon.png", imageWidth: 240, backgroundColor: BACKGROUND_COLOUR },
    ],
    "@config-plugins/react-native-blob-util",
    "@config-plugins/react-native-pdf",
    [
      "./plugins/withAndroidApplicationAttributes.ts",
      {
        // The template's debug manifest overrides this, so only debug builds can use HTTP.
        "android:usesCleartextTraffic": "false",
        // A right-to-left device language would mirror the layout, and with it the DIP switches.
        "android:supportsRtl": "false",
      },
    ],
    "./plugins/withAndroidStorageLimit.ts",
    "./plugins/withAndroidTransferExclusion.ts",
  ],
};

export default config;
