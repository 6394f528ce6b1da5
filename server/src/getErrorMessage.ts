import { unwrapQueryError } from "./database/databaseErrors.js";

export function getErrorMessage(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return String(cause);
  // A connection that fails on several addresses raises an AggregateError with an empty message.
  return cause.message || ((cause as NodeJS.ErrnoException).code ?? cause.name);
}
