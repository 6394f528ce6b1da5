import { chromium } from "@playwright/test";
import { getChromiumOptions } from "./chromium";

/** Prints `html` on A4 with Chromium, the engine behind expo-print on Android. */
export async function printPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: "A4", printBackground: true });
  } finally {
    await browser.close();
  }
}
