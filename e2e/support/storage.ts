import type { Page } from "@playwright/test";

/** Writes directly to the preview's value storage. The app reads the value at its next launch. */
export async function writeStoredValue(page: Page, key: string, value: string) {
  await page.evaluate(
    (entry) =>
      new Promise((resolve) => {
        const request = indexedDB.open("rigbook-values");
        request.onsuccess = () => {
          const transaction = request.result.transaction("values", "readwrite");
          transaction.objectStore("values").put(entry.value, entry.key);
          transaction.oncomplete = () => resolve(undefined);
        };
      }),
    { key, value },
  );
}
