import AxeBuilder from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";
import path from "node:path";
import { BUILD_DIRECTORY } from "../../dev/stack/paths";

/** Saves build/screenshots/<project>/<name>.png and checks the screen with axe. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).analyze();
  await page.screenshot({
    path: path.join(BUILD_DIRECTORY, "screenshots", test.info().project.name, `${name}.png`),
  });
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 240)}`);
  expect.soft(findings, `serious axe findings on ${name}`).toEqual([]);
}
