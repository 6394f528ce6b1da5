import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import { startTemporaryStack, type TemporaryStack } from "../../dev/stack/temporaryStack";

interface TestFixtures {
  /** Set it in a file that changes the catalogue: each of its tests then gets its own stack. */
  hasOwnCatalogue: boolean;
  stack: TemporaryStack;
  /** Returns the page of another freshly installed device. */
  openDevice: () => Promise<Page>;
  pageErrors: Error[];
}

async function provideStack(provide: (stack: TemporaryStack) => Promise<void>) {
  const stack = await startTemporaryStack(process.env.TEMPLATE_DATABASE_URL!);
  await provide(stack);
  await stack.stop();
}

export const test = baseTest.extend<TestFixtures, { workerStack: TemporaryStack }>({
  hasOwnCatalogue: [false, { option: true }],
  workerStack: [({}, provide) => provideStack(provide), { scope: "worker" }],
  stack: ({ workerStack, hasOwnCatalogue }, provide) =>
    hasOwnCatalogue ? provideStack(provide) : provide(workerStack),
  baseURL: ({ stack }, provide) => provide(stack.previewUrl),

  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors, "uncaught errors in the app").toEqual([]);
  },
  page: ({ page, pageErrors }, provide) => provide(page.on("pageerror", (error) => pageErrors.push(error))),

  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      return (await context.newPage()).on("pageerror", (error) => pageErrors.push(error));
    });
    for (const context of contexts) await context.close();
  },
});

export { expect };
