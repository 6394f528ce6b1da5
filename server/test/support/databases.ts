import { randomBytes } from "node:crypto";
import { Client } from "pg";
import { DEFAULT_DATABASE_URL } from "../../src/config/ServerConfig.js";

/** Returns the URL of another database on the server that DATABASE_URL names. */
function getDatabaseUrl(name: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceStatement(statement: string) {
  const client = new Client({ connectionString: getDatabaseUrl("postgres") });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(templateName = "template0") {
  const name = `rigbook_test_${randomBytes(8).toString("hex")}`;
  await runMaintenanceStatement(`create database ${name} template ${templateName}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
