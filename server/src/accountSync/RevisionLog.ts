import { HttpStatus, Injectable, UnauthorizedException } from "@nestjs/common";
import { and, eq, lt, sql } from "drizzle-orm";
import { users } from "../accounts/accountTables.js";
import { Database, type Transaction } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { accountOperations } from "./accountSyncTables.js";
import type { Page, WriteResult } from "./revisionSchemas.js";

/** Longer than a session can stay idle. A later replay can add a conflict copy but loses nothing. */
const OPERATION_RETENTION_DAYS = 365;

type AllocateRevision = () => number;

/**
 * Numbers the changes of one user. Writers hold the lock on the user's row, so revisions commit in
 * ascending order and a reader's cursor skips none.
 */
@Injectable()
export class RevisionLog {
  constructor(private readonly database: Database) {}

  async runWrite<Result>(
    userId: string,
    write: (transaction: Transaction, allocateRevision: AllocateRevision) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(async (transaction) => {
      const isUser = eq(users.id, userId);
      const [user] = await transaction.select().from(users).where(isUser).for("no key update");
      if (!user) throw new UnauthorizedException("The account was deleted.");
      let { syncRevision } = user;
      const result = await write(transaction, () => ++syncRevision);
      await transaction.update(users).set({ syncRevision }).where(isUser);
      return result;
    });
  }

  /** Runs `write` once per `operationId`. `write` resolves to the revision that the caller is told. */
  runOperation(
    userId: string,
    operationId: string,
    write: (transaction: Transaction, allocateRevision: AllocateRevision) => Promise<number>,
  ): Promise<WriteResult> {
    return this.runWrite(userId, async (transaction, allocateRevision) => {
      const isOwn = eq(accountOperations.userId, userId);
      const [firstResult] = await transaction
        .select({ revision: accountOperations.revision })
        .from(accountOperations)
        .where(and(isOwn, eq(accountOperations.operationId, operationId)));
      if (firstResult) return firstResult;

      const revision = await write(transaction, allocateRevision);
      await transaction.insert(accountOperations).values({ userId, operationId, revision });
      const retentionCutoff = sql`now() - make_interval(days => ${OPERATION_RETENTION_DAYS})`;
      await transaction
        .delete(accountOperations)
        .where(and(isOwn, lt(accountOperations.appliedAt, retentionCutoff)));
      return { revision };
    });
  }

  /** `selectRecords` returns at most `limit` records after `since`, in ascending order of revision. */
  async readPage<Item extends { revision: number }>(
    { userId, since, pageSize }: { userId: string; since: number; pageSize: number },
    selectRecords: (limit: number) => Promise<Item[]>,
  ): Promise<Page<Item>> {
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    if (user && since > user.syncRevision) {
      const message = `since=${since} is ahead of revision ${user.syncRevision}: the database was restored.`;
      throw new ApiError(HttpStatus.CONFLICT, "cursor_ahead", message);
    }
    const candidates = await selectRecords(pageSize + 1);
    const records = candidates.slice(0, pageSize);
    return { records, cursor: records.at(-1)?.revision ?? since, hasMore: candidates.length > pageSize };
  }
}
