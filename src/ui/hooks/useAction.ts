import { useState } from "react";
import { describeError, type ErrorMessages } from "../components/feedback/describeError";
import { useToast } from "../components/feedback/ToastProvider";

export interface Action<Arguments extends readonly unknown[]> {
  /** Never rejects; resolves to whether the operation succeeded. */
  readonly run: (...values: Arguments) => Promise<boolean>;
  readonly isRunning: boolean;
}

/** Wraps an operation that the user starts, so that a failure is always shown. */
export function useAction<Arguments extends readonly unknown[]>(
  operation: (...values: Arguments) => Promise<unknown>,
  errorMessages?: ErrorMessages,
): Action<Arguments> {
  const showToast = useToast();
  const [runningCount, setRunningCount] = useState(0);

  async function run(...values: Arguments): Promise<boolean> {
    setRunningCount((count) => count + 1);
    try {
      await operation(...values);
      return true;
    } catch (error) {
      showToast({ message: describeError(error, errorMessages), isError: true });
      return false;
    } finally {
      setRunningCount((count) => count - 1);
    }
  }

  return { run, isRunning: runningCount > 0 };
}
