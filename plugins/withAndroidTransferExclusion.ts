import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withDangerousMod, XML } from "expo/config-plugins";
import path from "node:path";
import withAndroidApplicationAttributes from "./withAndroidApplicationAttributes";

const RULES_RESOURCE_NAME = "data_extraction_rules";
/** Android walks each domain separately, so excluding "root" alone leaves the database and files in. */
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

async function writeExtractionRules(projectRoot: string): Promise<void> {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, "xml", `${RULES_RESOURCE_NAME}.xml`),
    xml: { "data-extraction-rules": { "cloud-backup": exclusions, "device-transfer": exclusions } },
  });
}

/**
 * From Android 12, `allowBackup: false` stops cloud backups but not transfers to a new device. Those would copy
 * company data and queued writes without the session that they belong to.
 */
export default function withAndroidTransferExclusion(config: ExpoConfig): ExpoConfig {
  const configWithManifest = withAndroidApplicationAttributes(config, {
    "android:dataExtractionRules": `@xml/${RULES_RESOURCE_NAME}`,
  });
  return withDangerousMod(configWithManifest, [
    "android",
    async (fileConfig) => {
      await writeExtractionRules(fileConfig.modRequest.projectRoot);
      return fileConfig;
    },
  ]);
}
