import { HttpStatus, Injectable } from "@nestjs/common";
import { and, desc, eq, lt, max, sql } from "drizzle-orm";
import { users } from "../accounts/accountTables.js";
import { createAccountDeletedError } from "../auth/createAccountDeletedError.js";
import { Database, type Transaction } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { accountOperations } from "./accountSyncTables.js";
import type { Page, PageQuery, WriteResult } from "./revisionSchemas.js";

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
      if (!user) throw createAccountDeletedError();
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
      // The newest expired operation stays: it can be the checkpoint of a device that syncs every day.
      const newestExpiredTime = transaction
        .select({ appliedAt: max(accountOperations.appliedAt) })
        .from(accountOperations)
        .where(and(isOwn, lt(accountOperations.appliedAt, retentionCutoff)));
      await transaction
        .delete(accountOperations)
        .where(and(isOwn, lt(accountOperations.appliedAt, newestExpiredTime)));
      return { revision };
    });
  }

  /** `selectRecords` returns at most `limit` records after `since`, in ascending order of revision. */
  async readPage<Item extends { revision: number }>(
    { userId, pageSize, ...query }: PageQuery & { userId: string; pageSize: number },
    selectRecords: (limit: number) => Promise<Item[]>,
  ): Promise<Page<Item>> {
    if (await this.isAheadOfDatabase(userId, query)) {
      const message = "since or checkpoint names a change that the database lacks: it was restored.";
      throw new ApiError(HttpStatus.CONFLICT, "cursor_ahead", message);
    }
    const candidates = await selectRecords(pageSize + 1);
    const records = candidates.slice(0, pageSize);
    const [latestOperation] = await this.database
      .select({ operationId: accountOperations.operationId })
      .from(accountOperations)
      .where(eq(accountOperations.userId, userId))
      .orderBy(desc(accountOperations.appliedAt))
      .limit(1);
    return {
      records,
      cursor: records.at(-1)?.revision ?? query.since,
      checkpoint: latestOperation?.operationId ?? null,
      hasMore: candidates.length > pageSize,
    };
  }

  /** Writes after a restore use the lost revisions again, so `since` alone does not reveal the restore. */
  private async isAheadOfDatabase(userId: string, { since, checkpoint }: PageQuery): Promise<boolean> {
    const [user] = await this.database.select().from(users).where(eq(users.id, userId));
    if (!user) throw createAccountDeletedError();
    if (since > user.syncRevision) return true;
    if (checkpoint === undefined) return false;
    const isCheckpoint = and(
      eq(accountOperations.userId, userId),
      eq(accountOperations.operationId, checkpoint),
    );
    return (await this.database.$count(accountOperations, isCheckpoint)) === 0;
  }
}
