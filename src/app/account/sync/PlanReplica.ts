import { z } from "zod";
import { type Plan, planSchema } from "../../../domain/dmx/plan";
import type { ApiClient } from "../../../protocol/ApiClient";
import { getRefusalCode } from "../../../protocol/ApiError";
import type { components } from "../../../protocol/schema.generated";
import type { DocumentStorage } from "../../../storage/DocumentStorage";
import { StoredCollection } from "../../../storage/StoredCollection";
import { StoredDocument } from "../../../storage/StoredDocument";
import { PLAN_FORMAT, PLAN_KEY_PREFIX, type PlanService } from "../../plans/PlanService";
import { getAccountKeyPrefix, getUnreadableReasons, type Replica, SUSPENDED_PLANS_SEGMENT } from "./Replica";

/** A page of large plans can take a while on a venue's network. */
const TIMEOUT_MS = 60_000;

/** A local plan whose `updatedAt` differs from its synced version's has unsent edits. */
const versionSchema = z.object({ revision: z.int(), updatedAt: z.string() });
type Version = z.infer<typeof versionSchema>;

const bookkeepingSchema = z.object({
  cursor: z.int(),
  /** Sent with `cursor`, so that the server can tell that it was restored from an earlier backup. */
  checkpoint: z.string().nullable(),
  versionsByPlanId: z.record(z.string(), versionSchema),
  /** Stored before it is sent, and sent unchanged until it is answered, so the server recognises a replay. */
  upload: z.object({ operationId: z.string(), baseRevision: z.int(), plan: planSchema }).nullable(),
  /** Stored before a pulled version is applied, so that it is never mistaken for a local edit. */
  download: z.object({ planId: z.string(), version: versionSchema.nullable() }).nullable(),
});
type Bookkeeping = z.infer<typeof bookkeepingSchema>;
const EMPTY_BOOKKEEPING: Bookkeeping = {
  cursor: 0,
  checkpoint: null,
  versionsByPlanId: {},
  upload: null,
  download: null,
};

export interface PlanReplicaDependencies {
  readonly api: ApiClient;
  readonly documents: DocumentStorage;
  readonly plans: PlanService;
  readonly createId: () => string;
  readonly onConflictCopy: (plan: Plan) => void;
}

export class PlanReplica implements Replica {
  private readonly bookkeeping: StoredDocument<Bookkeeping>;
  private readonly suspendedPlans: StoredCollection<Plan>;
  private readonly suspendedKeyPrefix: string;

  constructor(
    userId: string,
    private readonly dependencies: PlanReplicaDependencies,
  ) {
    const keyPrefix = getAccountKeyPrefix(userId);
    this.bookkeeping = new StoredDocument(dependencies.documents, {
      key: `${keyPrefix}plans`,
      schemaVersion: 1,
      schema: bookkeepingSchema,
      initialValue: EMPTY_BOOKKEEPING,
    });
    this.suspendedKeyPrefix = keyPrefix + SUSPENDED_PLANS_SEGMENT;
    this.suspendedPlans = new StoredCollection<Plan>(dependencies.documents, {
      ...PLAN_FORMAT,
      keyPrefix: this.suspendedKeyPrefix,
    });
  }

  async restore(): Promise<void> {
    const { plans, documents } = this.dependencies;
    await Promise.all([plans.load(), this.bookkeeping.load(), this.suspendedPlans.load()]);
    await documents.moveUnreadableDocuments(this.suspendedKeyPrefix, PLAN_KEY_PREFIX);
    // An unreadable plan was not deleted by the user: the server's copy is downloaded again.
    for (const planId of getUnreadableReasons(documents, PLAN_FORMAT.userDataLabel).keys()) {
      if (!this.getVersion(planId)) continue;
      await this.bookkeeping.update((state) => ({ ...setVersion(state, planId, null), cursor: 0 }));
    }
    for (const plan of [...this.suspendedPlans.getSnapshot().recordsById.values()]) {
      await plans.applyRemotePlan(plan.id, plan, null);
      await this.suspendedPlans.update(() => ({ removeIds: [plan.id] }));
    }
    await this.settleDownload();
  }

  async push(signal: AbortSignal): Promise<void> {
    const refusals = await this.sendUpload(signal);
    for (const plan of this.listEditedPlans()) {
      const baseRevision = this.getVersion(plan.id)?.revision ?? 0;
      const upload = { operationId: this.dependencies.createId(), baseRevision, plan };
      await this.bookkeeping.update((state) => ({ ...state, upload }));
      refusals.push(...(await this.sendUpload(signal)));
    }
    for (const [planId, { revision }] of this.listDeletedVersions())
      await this.sendDeletion(planId, revision, signal);
    if (refusals.length > 0) throw refusals[0];
  }

  async pull(signal: AbortSignal): Promise<void> {
    const isFirstPull = this.bookkeeping.getSnapshot().cursor === 0;
    for (let hasMore = true; hasMore;) {
      const { cursor, checkpoint } = this.bookkeeping.getSnapshot();
      const query = { since: cursor, checkpoint: checkpoint ?? undefined };
      const page = await this.dependencies.api.send(
        (http) => http.GET("/account/plans", { params: { query } }),
        {
          signal,
          timeoutMs: TIMEOUT_MS,
        },
      );
      for (const record of page.records) {
        const isApplied = await this.applyRecord(record);
        if (isApplied && record.plan && record.isConflictCopy && !isFirstPull) {
          this.dependencies.onConflictCopy(record.plan);
        }
      }
      await this.bookkeeping.update((state) =>
        state.cursor === page.cursor && state.checkpoint === page.checkpoint
          ? state
          : { ...state, cursor: page.cursor, checkpoint: page.checkpoint },
      );
      hasMore = page.hasMore;
    }
  }

  reset(): Promise<void> {
    return this.bookkeeping.update(() => EMPTY_BOOKKEEPING);
  }

  countUnsentChanges(): number {
    return this.listEditedPlans().length + this.listDeletedVersions().length;
  }

  async suspend(): Promise<void> {
    const { plans, documents } = this.dependencies;
    await plans.load();
    // A plan that is edited meanwhile is not removed, and is moved by the next pass.
    while (plans.listPlans().length > 0) {
      for (const plan of plans.listPlans()) {
        await this.suspendedPlans.update(() => ({ put: [plan] }));
        await plans.applyRemotePlan(plan.id, null, plan.updatedAt);
      }
    }
    await documents.moveUnreadableDocuments(PLAN_KEY_PREFIX, this.suspendedKeyPrefix);
  }

  private getVersion(planId: string): Version | undefined {
    return this.bookkeeping.getSnapshot().versionsByPlanId[planId];
  }

  private listEditedPlans(): Plan[] {
    const { recordsById } = this.dependencies.plans.state.getSnapshot();
    return [...recordsById.values()].filter(
      ({ id, updatedAt }) => updatedAt !== this.getVersion(id)?.updatedAt,
    );
  }

  private listDeletedVersions(): [planId: string, version: Version][] {
    const { versionsByPlanId } = this.bookkeeping.getSnapshot();
    return Object.entries(versionsByPlanId).filter(([planId]) => !this.dependencies.plans.getPlan(planId));
  }

  /** Sends the stored upload, if any. Resolves to its refusal, if any: that plan stays unsent. */
  private async sendUpload(signal: AbortSignal): Promise<unknown[]> {
    const { upload } = this.bookkeeping.getSnapshot();
    if (!upload) return [];
    const body = { ...upload, plan: { ...upload.plan, rows: [...upload.plan.rows] } };
    try {
      const { revision } = await this.dependencies.api.send((http) => http.PUT("/account/plans", { body }), {
        signal,
        timeoutMs: TIMEOUT_MS,
      });
      await this.bookkeeping.update((state) => ({
        ...setVersion(state, upload.plan.id, { revision, updatedAt: upload.plan.updatedAt }),
        // When nothing else has changed, this saves downloading the plan that was just uploaded.
        cursor: revision === state.cursor + 1 ? revision : state.cursor,
        upload: null,
      }));
      return [];
    } catch (error) {
      if (getRefusalCode(error) === null) throw error;
      await this.bookkeeping.update((state) => ({ ...state, upload: null }));
      return [error];
    }
  }

  private async sendDeletion(planId: string, baseRevision: number, signal: AbortSignal): Promise<void> {
    const params = { path: { planId }, query: { baseRevision } };
    const record = await this.dependencies.api.send(
      (http) => http.DELETE("/account/plans/{planId}", { params }),
      {
        signal,
      },
    );
    await this.bookkeeping.update((state) => ({
      ...setVersion(state, planId, null),
      // The server keeps a plan that another device has edited; the next pull must include it.
      cursor: record.plan ? Math.min(state.cursor, record.revision - 1) : state.cursor,
    }));
  }

  /** Leaves a plan with unsent edits alone: its upload makes the server keep both versions. */
  private async applyRecord({ id, revision, plan }: components["schemas"]["PlanRecord"]): Promise<boolean> {
    const { plans, documents } = this.dependencies;
    const syncedVersion = this.getVersion(id);
    const isKnown = syncedVersion ? syncedVersion.revision >= revision : plan === null;
    const isFromNewerApp =
      getUnreadableReasons(documents, PLAN_FORMAT.userDataLabel).get(id) === "newer_version";
    if (isKnown || isFromNewerApp) return false;

    const version = plan && { revision, updatedAt: plan.updatedAt };
    await this.bookkeeping.update((state) => ({ ...state, download: { planId: id, version } }));
    const isApplied = await plans.applyRemotePlan(id, plan, syncedVersion?.updatedAt ?? null);
    await this.bookkeeping.update((state) => ({
      ...(isApplied ? setVersion(state, id, version) : state),
      download: null,
    }));
    return isApplied;
  }

  /** Records an interrupted download as synced if it had reached the plan's storage. */
  private settleDownload(): Promise<void> {
    return this.bookkeeping.update((state) => {
      if (!state.download) return state;
      const { planId, version } = state.download;
      const isApplied = this.dependencies.plans.getPlan(planId)?.updatedAt === version?.updatedAt;
      return { ...(isApplied ? setVersion(state, planId, version) : state), download: null };
    });
  }
}

function setVersion(state: Bookkeeping, planId: string, version: Version | null): Bookkeeping {
  const versionsByPlanId = { ...state.versionsByPlanId };
  if (version) versionsByPlanId[planId] = version;
  else delete versionsByPlanId[planId];
  return { ...state, versionsByPlanId };
}
