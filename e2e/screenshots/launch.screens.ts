import { launchApp, restartApp } from "../support/app";
import { captureScreen } from "../support/captureScreen";
import { writeStoredValue } from "../support/storage";
import { test } from "../support/test";

test("damaged user data", async ({ page }) => {
  await launchApp(page);
  await writeStoredValue(page, "preferences", "{");
  await restartApp(page);
  await captureScreen(page, "launch-damaged-data");
});
