import { Mutex } from "async-mutex";
import type { DeviceAdapters } from "../../device/adapters";
import {
  DEFAULT_AUTO_ADDRESS_OPTIONS,
  DEFAULT_POWER_OPTIONS,
  MAX_PLAN_ROWS,
  MAX_PLAN_UNITS,
  type Plan,
  planSchema,
} from "../../domain/dmx/plan";
import { formatCopyName } from "../../domain/dmx/planEdits";
import { PlanLimitError } from "../../domain/dmx/PlanLimitError";
import { countUnits } from "../../domain/dmx/planUnits";
import { type Observable, ObservableState } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { type CollectionSnapshot, StoredCollection } from "../../storage/StoredCollection";

export const PLAN_KEY_PREFIX = "plans/";
const MAX_UNDO_STEP_COUNT = 100;

export const PLAN_FORMAT = {
  schemaVersion: 1,
  schema: planSchema,
  userDataLabel: "plans",
  getId: (plan: Plan): string => plan.id,
};

export interface UndoStep {
  /** Names the edit for the user: "Remove Sharpy". */
  readonly label: string;
  readonly previousPlan: Plan;
}

type UndoStepsByPlanId = ReadonlyMap<string, readonly UndoStep[]>;

/** Throws unless `plan` can be read back. Rows shared with `previousPlan` are already validated. */
function assertValidPlan(plan: Plan, previousPlan?: Plan): void {
  if (plan.rows.length > MAX_PLAN_ROWS) throw new PlanLimitError("rows", MAX_PLAN_ROWS);
  if (countUnits(plan.rows) > MAX_PLAN_UNITS) throw new PlanLimitError("units", MAX_PLAN_UNITS);
  const validatedRows = new Set(previousPlan?.rows);
  planSchema.parse({ ...plan, rows: plan.rows.filter((row) => !validatedRows.has(row)) });
}

/**
 * The plans on this device, one stored document each. A change is visible only once it is stored;
 * a method that rejects has changed nothing. Undo history lasts until the app closes.
 */
export class PlanService {
  readonly state: Observable<CollectionSnapshot<Plan>>;
  readonly undoSteps: Observable<UndoStepsByPlanId>;
  private readonly undoState = new ObservableState<UndoStepsByPlanId>(new Map());
  private readonly collection: StoredCollection<Plan>;
  private readonly mutex = new Mutex();

  constructor(
    private readonly device: Pick<DeviceAdapters, "createId" | "getTime">,
    private readonly documents: DocumentStorage,
  ) {
    this.collection = new StoredCollection<Plan>(documents, {
      ...PLAN_FORMAT,
      keyPrefix: PLAN_KEY_PREFIX,
    });
    this.state = this.collection;
    this.undoSteps = this.undoState;
  }

  load(): Promise<void> {
    return this.collection.load();
  }

  getPlan(planId: string): Plan | null {
    return this.state.getSnapshot().recordsById.get(planId) ?? null;
  }

  /** Returns the plans, most recently edited first. */
  listPlans(): Plan[] {
    return [...this.state.getSnapshot().recordsById.values()].sort(
      (left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    );
  }

  /** Returns the IDs of stored plans that are damaged or from a newer version. */
  listUnreadablePlanIds(): string[] {
    return this.documents.unreadableDocuments
      .getSnapshot()
      .filter(({ key }) => key.startsWith(PLAN_KEY_PREFIX))
      .map(({ key }) => key.slice(PLAN_KEY_PREFIX.length));
  }

  createPlan(name: string): Promise<Plan> {
    return this.insertPlan({
      name,
      rows: [],
      autoAddressOptions: DEFAULT_AUTO_ADDRESS_OPTIONS,
      powerOptions: DEFAULT_POWER_OPTIONS,
    });
  }

  duplicatePlan(plan: Plan): Promise<Plan> {
    const rows = plan.rows.map((row) => ({ ...row, id: this.device.createId() }));
    return this.insertPlan({ ...plan, name: formatCopyName(plan.name), rows });
  }

  deletePlan(planId: string): Promise<void> {
    return this.runExclusive(() => this.replacePlan(planId, null));
  }

  /** Stores the result of `edit` as one undo step. Rejects with PlanLimitError or StorageError. */
  editPlan(planId: string, label: string, edit: (plan: Plan) => Plan): Promise<void> {
    return this.runExclusive(async () => {
      const previousPlan = this.getPlan(planId);
      if (!previousPlan) throw new Error(`No plan has planId "${planId}"`);
      const plan = edit(previousPlan);
      if (plan === previousPlan) return;
      assertValidPlan(plan, previousPlan);
      await this.storeRevision(plan, previousPlan);
      const steps = [...this.getUndoSteps(planId), { label, previousPlan }];
      this.setUndoSteps(planId, steps.slice(-MAX_UNDO_STEP_COUNT));
    });
  }

  /** Reverts the latest edit and resolves to its label, or to null when there is none. */
  undoEdit(planId: string): Promise<string | null> {
    return this.runExclusive(async () => {
      const plan = this.getPlan(planId);
      const steps = this.getUndoSteps(planId);
      const step = steps[steps.length - 1];
      if (!plan || !step) return null;
      await this.storeRevision(step.previousPlan, plan);
      this.setUndoSteps(planId, steps.slice(0, -1));
      return step.label;
    });
  }

  /**
   * Stores `plan` exactly as given (null deletes it) if the local plan's `updatedAt` equals
   * `expectedUpdatedAt` (null: no local plan). Resolves to whether it did.
   */
  applyRemotePlan(planId: string, plan: Plan | null, expectedUpdatedAt: string | null): Promise<boolean> {
    return this.runExclusive(async () => {
      if ((this.getPlan(planId)?.updatedAt ?? null) !== expectedUpdatedAt) return false;
      await this.replacePlan(planId, plan && planSchema.parse(plan));
      return true;
    });
  }

  /** Erases every plan, including unreadable ones. */
  erase(): Promise<void> {
    return this.runExclusive(async () => {
      await this.collection.erase();
      this.undoState.setSnapshot(new Map());
    });
  }

  private async runExclusive<T>(operation: () => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      await this.load();
      return operation();
    });
  }

  private async insertPlan(content: Omit<Plan, "id" | "createdAt" | "updatedAt">): Promise<Plan> {
    const timestamp = new Date(this.device.getTime()).toISOString();
    const plan = { ...content, id: this.device.createId(), createdAt: timestamp, updatedAt: timestamp };
    assertValidPlan(plan);
    await this.runExclusive(() => this.replacePlan(plan.id, plan));
    return plan;
  }

  private async replacePlan(planId: string, plan: Plan | null): Promise<void> {
    await this.collection.update(() => (plan ? { put: [plan] } : { removeIds: [planId] }));
    this.setUndoSteps(planId, []);
  }

  /** Account sync detects edits by `updatedAt`, so it increases even if the clock does not. */
  private storeRevision(plan: Plan, storedPlan: Plan): Promise<void> {
    const time = Math.max(this.device.getTime(), Date.parse(storedPlan.updatedAt) + 1);
    return this.collection.update(() => ({ put: [{ ...plan, updatedAt: new Date(time).toISOString() }] }));
  }

  private getUndoSteps(planId: string): readonly UndoStep[] {
    return this.undoState.getSnapshot().get(planId) ?? [];
  }

  private setUndoSteps(planId: string, steps: readonly UndoStep[]): void {
    this.undoState.setSnapshot(new Map(this.undoState.getSnapshot()).set(planId, steps));
  }
}
