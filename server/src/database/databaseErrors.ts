import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

/** SQLSTATE values for connection exceptions, too many connections, shutdown and start-up. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53300|57P0)/;
const SOCKET_ERROR_CODES = new Set([
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
]);
/** `pg` raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

/** Returns the driver's error in place of Drizzle's, whose message contains the parameter values. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(cause.code ?? "");
  if (!(cause instanceof Error)) return false;
  const { code = "" } = cause as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.has(code) || CONNECTION_MESSAGE_PATTERN.test(cause.message);
}

/** Returns the PostgreSQL error behind a failed query, with its SQLSTATE `code` and `constraint`. */
export function findPostgresError(error: unknown): DatabaseError | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause : undefined;
}
