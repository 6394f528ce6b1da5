import { sql } from "drizzle-orm";
import type { Client, Pool } from "pg";
import PgBoss from "pg-boss";
import type { Transaction } from "../database/Database.js";

export const MAIL_QUEUE_NAME = "mail";

/** Creates or upgrades pg-boss's schema and the mail queue. Runs with the SQL migrations. */
export async function migrateJobQueue(client: Client): Promise<void> {
  const boss = new PgBoss({ db: adaptConnection(client), supervise: false, schedule: false });
  await boss.start();
  await boss.createQueue(MAIL_QUEUE_NAME);
  await boss.stop({ graceful: false });
}

export function createJobQueue(pool: Pool): PgBoss {
  return new PgBoss({
    db: adaptConnection(pool),
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: 30,
  });
}

function adaptConnection(connection: Client | Pool): PgBoss.Db {
  return { executeSql: (text, values) => connection.query(text, values) };
}

/** Runs pg-boss's statements in `transaction`, mapping each `$n` placeholder to a Drizzle parameter. */
export function adaptTransaction(transaction: Transaction): PgBoss.Db {
  return {
    executeSql(text, values) {
      const chunks = text
        .split(/\$(\d+)/)
        .map((part, index) => (index % 2 === 0 ? sql.raw(part) : sql.param(values[Number(part) - 1])));
      return transaction.execute(sql.join(chunks));
    },
  };
}
