import { findPostgresError, isDatabaseUnavailable } from "../database/databaseErrors.js";
import { getErrorMessage } from "../getErrorMessage.js";

const UNDEFINED_TABLE_SQLSTATE = "42P01";
/** SQLSTATE values for a refused role, a wrong password and a missing database. */
const CONNECTION_SETTING_SQLSTATES = new Set(["28000", "28P01", "3D000"]);

/** Runs an entry point. A failure prints its cause without a stack trace and exits with status 1. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}

function describeFailure(error: unknown): string {
  const message = getErrorMessage(error);
  const sqlState = findPostgresError(error)?.code ?? "";
  if (isDatabaseUnavailable(error) || CONNECTION_SETTING_SQLSTATES.has(sqlState)) {
    return `Cannot use the database (${message}). Set DATABASE_URL to a running PostgreSQL database.`;
  }
  if (sqlState === UNDEFINED_TABLE_SQLSTATE) {
    return `The database is not migrated (${message}). Run "npm run migrate" first.`;
  }
  return message;
}
