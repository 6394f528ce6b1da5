import { z } from "zod";
import { listPlanUnits, type PlanUnit } from "../../domain/dmx/planUnits";
import { removeStaleTicks, setUnitTick, type UnitTicks } from "../../domain/live/unitTicks";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { type CollectionSnapshot, StoredCollection } from "../../storage/StoredCollection";
import { StoredDocument } from "../../storage/StoredDocument";
import { listSuspendedPlanIds } from "../account/sync/Replica";
import type { PlanService } from "../plans/PlanService";

const planProgressSchema = z
  .object({ planId: z.string(), ticks: z.record(z.string(), z.string()).readonly() })
  .readonly();
export type PlanProgress = z.infer<typeof planProgressSchema>;

const liveSelectionSchema = z
  .object({ source: z.enum(["calculator", "plan"]), planId: z.string().nullable() })
  .readonly();
/** What the Live tab shows. With `source` "plan" and a null `planId`, it lists the plans. */
export type LiveSelection = z.infer<typeof liveSelectionSchema>;

const NO_TICKS: UnitTicks = {};

export function getPlanTicks(progress: CollectionSnapshot<PlanProgress>, planId: string): UnitTicks {
  return progress.recordsById.get(planId)?.ticks ?? NO_TICKS;
}

/** Which units of each plan have been addressed on the floor, and which plan is in progress. */
export class LiveProgressService {
  readonly selection: Observable<LiveSelection>;
  readonly progress: Observable<CollectionSnapshot<PlanProgress>>;
  private readonly selectionDocument: StoredDocument<LiveSelection>;
  private readonly collection: StoredCollection<PlanProgress>;

  constructor(
    private readonly documents: DocumentStorage,
    private readonly plans: PlanService,
  ) {
    this.selectionDocument = new StoredDocument<LiveSelection>(documents, {
      key: "liveSelection",
      schemaVersion: 1,
      schema: liveSelectionSchema,
      initialValue: { source: "calculator", planId: null },
    });
    this.collection = new StoredCollection<PlanProgress>(documents, {
      keyPrefix: "liveProgress/",
      schemaVersion: 1,
      schema: planProgressSchema,
      userDataLabel: "Live progress",
      getId: (progress) => progress.planId,
    });
    this.selection = this.selectionDocument;
    this.progress = this.collection;
    plans.state.subscribe(() => {
      // A failed write is safe to ignore: `isUnitTicked` rejects a stale tick, and the next plan change retries.
      this.removeStaleProgress().catch(() => undefined);
    });
  }

  /** `progress.isLoaded` turns true last, once the selection and the plans are loaded too. */
  async load(): Promise<void> {
    await Promise.all([this.selectionDocument.load(), this.plans.load()]);
    await this.collection.load();
  }

  selectSource(source: LiveSelection["source"]): Promise<void> {
    return this.selectionDocument.update((selection) => ({ ...selection, source }));
  }

  selectPlan(planId: string | null): Promise<void> {
    return this.selectionDocument.update(() => ({ source: "plan", planId }));
  }

  setUnitTicked(planId: string, unit: PlanUnit, isTicked: boolean): Promise<void> {
    return this.collection.update((records) => ({
      put: [{ planId, ticks: setUnitTick(records.get(planId)?.ticks ?? NO_TICKS, unit, isTicked) }],
    }));
  }

  clearTicks(planId: string): Promise<void> {
    return this.collection.update(() => ({ removeIds: [planId] }));
  }

  /** Removes the ticks of changed units, and the progress of deleted plans. */
  private async removeStaleProgress(): Promise<void> {
    await this.collection.update((records) => ({ put: this.listChangedProgress(records) }));
    const absentIds = [...this.progress.getSnapshot().recordsById.keys()].filter((id) =>
      this.isPlanAbsent(id),
    );
    if (absentIds.length === 0) return;
    const suspendedIds = await listSuspendedPlanIds(this.documents);
    // A suspended plan can have returned while the keys were read.
    await this.collection.update(() => ({
      removeIds: absentIds.filter((id) => !suspendedIds.includes(id) && this.isPlanAbsent(id)),
    }));
  }

  private isPlanAbsent(planId: string): boolean {
    return this.plans.getPlan(planId) === null && !this.plans.listUnreadablePlanIds().includes(planId);
  }

  private listChangedProgress(records: ReadonlyMap<string, PlanProgress>): PlanProgress[] {
    return [...records.values()].flatMap(({ planId, ticks }) => {
      const plan = this.plans.getPlan(planId);
      const currentTicks = plan ? removeStaleTicks(ticks, listPlanUnits(plan.rows)) : ticks;
      return currentTicks === ticks ? [] : [{ planId, ticks: currentTicks }];
    });
  }
}
