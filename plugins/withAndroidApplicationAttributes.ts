import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

/** Sets `attributes` on the main manifest's application element. */
export default function withAndroidApplicationAttributes(
  config: ExpoConfig,
  attributes: Readonly<Record<`android:${string}`, string>>,
): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$, attributes);
    return manifestConfig;
  });
}
