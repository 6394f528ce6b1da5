import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { Injectable } from "@nestjs/common";
import { and, eq, gt } from "drizzle-orm";
import { Database, type Transaction } from "../database/Database.js";
import { plans } from "./accountSyncTables.js";
import { MAX_PLAN_NAME_LENGTH, type Plan, type PlanRecord, type SavePlan } from "./planSchemas.js";
import { RevisionLog } from "./RevisionLog.js";
import type { Page, PageQuery, WriteResult } from "./revisionSchemas.js";

export const PLAN_PAGE_SIZE = 10;
const CONFLICT_COPY_SUFFIX = " (other version)";
const recordColumns = {
  id: plans.id,
  revision: plans.revision,
  plan: plans.plan,
  isConflictCopy: plans.isConflictCopy,
};

@Injectable()
export class PlanService {
  constructor(
    private readonly database: Database,
    private readonly revisionLog: RevisionLog,
  ) {}

  listChanges(userId: string, query: PageQuery): Promise<Page<PlanRecord>> {
    return this.revisionLog.readPage({ ...query, userId, pageSize: PLAN_PAGE_SIZE }, (limit) =>
      this.database
        .select(recordColumns)
        .from(plans)
        .where(and(eq(plans.userId, userId), gt(plans.revision, query.since)))
        .orderBy(plans.revision)
        .limit(limit),
    );
  }

  async listPlans(userId: string): Promise<Plan[]> {
    const rows = await this.database
      .select()
      .from(plans)
      .where(eq(plans.userId, userId))
      .orderBy(plans.revision);
    return rows.flatMap(({ plan }) => plan ?? []);
  }

  /** Always stores `plan`. A different stored version that the device had not seen becomes a separate plan. */
  savePlan(userId: string, { operationId, baseRevision, plan }: SavePlan): Promise<WriteResult> {
    return this.revisionLog.runOperation(userId, operationId, async (transaction, allocateRevision) => {
      const current = await findRecord(transaction, userId, plan.id);
      if (current?.plan && current.revision !== baseRevision && !hasSameContent(current.plan, plan)) {
        const copy = createConflictCopy(current.plan);
        const revision = allocateRevision();
        await saveRecord(transaction, userId, { id: copy.id, revision, plan: copy, isConflictCopy: true });
      }
      const revision = allocateRevision();
      await saveRecord(transaction, userId, { id: plan.id, revision, plan, isConflictCopy: false });
      return revision;
    });
  }

  /** Keeps a plan that changed after `baseRevision`. Returns the resulting record in either case. */
  deletePlan(userId: string, id: string, baseRevision: number): Promise<PlanRecord> {
    return this.revisionLog.runWrite(userId, async (transaction, allocateRevision) => {
      const current = await findRecord(transaction, userId, id);
      if (current && (current.plan === null || current.revision !== baseRevision)) return current;
      const tombstone = { id, revision: allocateRevision(), plan: null, isConflictCopy: false };
      await saveRecord(transaction, userId, tombstone);
      return tombstone;
    });
  }
}

async function findRecord(
  transaction: Transaction,
  userId: string,
  id: string,
): Promise<PlanRecord | undefined> {
  const [record] = await transaction
    .select(recordColumns)
    .from(plans)
    .where(and(eq(plans.userId, userId), eq(plans.id, id)));
  return record;
}

async function saveRecord(
  transaction: Transaction,
  userId: string,
  { id, ...values }: PlanRecord,
): Promise<void> {
  await transaction
    .insert(plans)
    .values({ userId, id, ...values })
    .onConflictDoUpdate({ target: [plans.userId, plans.id], set: values });
}

function hasSameContent(first: Plan, second: Plan): boolean {
  return isDeepStrictEqual({ ...first, updatedAt: second.updatedAt }, second);
}

function createConflictCopy(plan: Plan): Plan {
  const baseName = plan.name
    .slice(0, MAX_PLAN_NAME_LENGTH - CONFLICT_COPY_SUFFIX.length)
    // Truncation can leave half of a surrogate pair.
    .replace(/\p{Surrogate}$/u, "");
  return { ...plan, id: randomUUID(), name: baseName + CONFLICT_COPY_SUFFIX };
}
