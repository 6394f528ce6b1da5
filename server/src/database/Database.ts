import { drizzle, NodePgDatabase, NodePgSession } from "drizzle-orm/node-postgres";
import { PgDialect, type PgTransactionConfig } from "drizzle-orm/pg-core";
import { Pool } from "pg";

const CASING = "snake_case";
const CONNECTION_TIMEOUT_MS = 10_000;

/** Every query of such a transaction reads the same snapshot. */
export const READ_ONLY_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: "repeatable read",
  accessMode: "read only",
};

export type Transaction = Parameters<Parameters<NodePgDatabase["transaction"]>[0]>[0];
/** Runs queries either on the pool or inside the caller's transaction. */
export type QueryRunner = Database | Transaction;

/** Drizzle on a connection pool that recovers from lost connections. */
export class Database extends NodePgDatabase {
  readonly pool: Pool;

  constructor(databaseUrl: string) {
    const pool = new Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    // A lost connection rejects its queries and leaves the pool. Its "error" event adds nothing,
    // but would end the process if it had no listener.
    pool.on("error", () => {});
    pool.on("connect", (client) => client.on("error", () => {}));
    const dialect = new PgDialect({ casing: CASING });
    super(dialect, new NodePgSession(pool, dialect, undefined), undefined);
    this.pool = pool;
  }

  /** Drizzle's own method never releases a client whose BEGIN failed, which exhausts the pool. */
  override async transaction<Result>(
    runQueries: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect();
    try {
      return await drizzle({ client, casing: CASING }).transaction(runQueries, config);
    } finally {
      client.release();
    }
  }

  /** Nest calls this after the last request has drained. */
  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
