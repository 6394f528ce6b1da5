/** Enough to hide the latency of small responses without crowding a slow connection. */
export const MAX_CONCURRENT_TASKS = 4;

/**
 * Runs `task` for each of `items`, a few at a time, including items that are appended meanwhile. After a
 * failure it starts no further task, waits for the running ones, and rejects with the first error.
 */
export async function runConcurrently<T>(
  items: readonly T[],
  task: (item: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;
  const runWorker = async (): Promise<void> => {
    while (errors.length === 0 && nextIndex < items.length) {
      await task(items[nextIndex++]!).catch((error: unknown) => errors.push(error));
    }
  };
  await Promise.all(Array.from({ length: MAX_CONCURRENT_TASKS }, runWorker));
  if (errors.length > 0) throw errors[0];
}
