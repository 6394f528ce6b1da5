import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** A ceiling for SQLite, which reserves nothing. At 1 TB the device's free space is the only limit. */
const DATABASE_LIMIT_MEGABYTES = 1024 * 1024;

/** Lifts AsyncStorage's default total of 6 MB, which the catalogue exceeds. */
export default function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_LIMIT_MEGABYTES),
    );
    return gradleConfig;
  });
}
