import type { InventoryConflict } from "../../domain/inventory/conflicts";
import { type EditPlan, mergeEdits, type PendingEdit, pendingEditSchema } from "../../domain/inventory/edits";
import { InventoryView } from "../../domain/inventory/InventoryView";
import { planEdit } from "../../domain/inventory/planEdit";
import { ObservableState } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { getCompaniesKeyPrefix } from "../company/AccountCompanies";
import { COMPANY_ERROR_MESSAGES } from "../company/companyErrors";
import type { CompanyService } from "../company/CompanyService";
import type { WriteChannel } from "../queue/writeKind";
import type { WriteQueue } from "../queue/WriteQueue";
import { InventoryReplica } from "./InventoryReplica";

const MAX_BATCH_WRITES = 1000;

/** The selected company's inventory. */
export interface InventoryState {
  /** `unavailable`: the first download has not finished, and the last attempt failed. */
  readonly status: "no_company" | "loading" | "unavailable" | "ready";
  /** Mutable: read it through selectors. Empty without a company. */
  readonly view: InventoryView;
  readonly conflicts: readonly InventoryConflict[];
}

export interface InventoryDependencies {
  readonly documents: DocumentStorage;
  readonly createId: () => string;
  readonly companies: CompanyService;
  readonly writeQueue: WriteQueue;
}

const NO_COMPANY_STATE: InventoryState = { status: "no_company", view: new InventoryView(), conflicts: [] };

function getStatus({ isLoaded, isComplete, hasPullFailed }: InventoryReplica): InventoryState["status"] {
  if (isLoaded && isComplete) return "ready";
  return hasPullFailed ? "unavailable" : "loading";
}

/** Keeps a replica of each company's inventory, with the queued edits laid over it. */
export class InventoryService {
  /** A new snapshot follows every change. */
  readonly state = new ObservableState(NO_COMPANY_STATE);
  private readonly channel: WriteChannel<PendingEdit>;
  private readonly replicasByCompanyId = new Map<string, InventoryReplica>();
  private userId: string | null = null;
  private pendingClosure: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: InventoryDependencies) {
    const { companies, writeQueue } = dependencies;
    this.channel = writeQueue.register<PendingEdit>({
      kind: "inventory",
      payloadSchema: pendingEditSchema,
      maxBatchSize: MAX_BATCH_WRITES,
      describe: ({ description }) => description,
      describeRefusal: (code) => COMPANY_ERROR_MESSAGES[code],
      getPartitionKey: ({ companyId }) => companyId,
      mergePayloads: mergeEdits,
      // The server remembers a refused operationId, so a retry is a new operation on the current rows.
      createRetryPayload: ({ companyId, edit }) =>
        this.createPendingEdit(companyId, planEdit(this.getReplica(companyId).inventory.view, edit)),
      uploadBatch: (writes) => this.getReplica(writes[0]?.payload.companyId ?? "").upload(writes),
      onPendingChange: (removed, added) =>
        this.applyPendingChange(
          removed.map(({ payload }) => payload),
          added.map(({ payload }) => payload),
        ),
    });
    companies.state.subscribe(() => this.followCompanies());
    companies.registerEraser((companyId) => this.eraseCompany(companyId));
  }

  /** Reads the selected company's latest changes. */
  async pull(): Promise<void> {
    await this.getSelectedReplica()?.pull();
  }

  /** Reads every company's latest changes, so that switching company works offline. */
  async pullAll(): Promise<void> {
    await Promise.all([...this.replicasByCompanyId.values()].map((replica) => replica.pull()));
  }

  /**
   * Queues an edit of the selected company. `getPlan` runs after every earlier edit has reached the view,
   * so edits in quick succession build on each other. Resolves once the edit is stored and shown.
   */
  async submitEdit(getPlan: (view: InventoryView) => EditPlan | null): Promise<void> {
    const companyId = this.dependencies.companies.state.getSnapshot().selectedCompany?.id;
    if (companyId === undefined) throw new Error("An inventory edit needs a selected company");
    const replica = this.getReplica(companyId);
    await replica.load();
    await this.channel.enqueueDerived(() => {
      if (replica.isClosed) throw new Error(`The inventory of company ${companyId} is closed`);
      const plan = getPlan(replica.inventory.view);
      return plan && this.createPendingEdit(companyId, plan);
    });
  }

  async dismissConflicts(conflictIds: readonly string[]): Promise<void> {
    await this.getSelectedReplica()?.dismissConflicts(conflictIds);
  }

  /** Resolves once nothing more of `userId` can be written to storage. */
  async closeAccount(userId: string): Promise<void> {
    if (userId === this.userId) this.closeReplicas();
    await this.pendingClosure;
  }

  private createPendingEdit(companyId: string, plan: EditPlan): PendingEdit {
    return { ...plan, companyId, operationId: this.dependencies.createId() };
  }

  private getKeyPrefix(companyId: string): string {
    return `${getCompaniesKeyPrefix(this.dependencies.companies.getAccount().userId)}${companyId}/`;
  }

  private getSelectedReplica(): InventoryReplica | undefined {
    return this.replicasByCompanyId.get(
      this.dependencies.companies.state.getSnapshot().selectedCompany?.id ?? "",
    );
  }

  private getReplica(companyId: string): InventoryReplica {
    return this.replicasByCompanyId.get(companyId) ?? this.openReplica(companyId);
  }

  private openReplica(companyId: string): InventoryReplica {
    const { documents, companies } = this.dependencies;
    const keyPrefix = this.getKeyPrefix(companyId);
    const onChange = (): void => this.publishState();
    const replica = new InventoryReplica({ companyId, keyPrefix, documents, companies, onChange });
    for (const { payload, refusalCode } of this.channel.listWrites()) {
      if (payload.companyId === companyId && refusalCode === null) replica.inventory.addEdit(payload);
    }
    this.replicasByCompanyId.set(companyId, replica);
    // Launch does not wait for the rows. Failures are published as the status `unavailable`.
    replica
      .load()
      .catch(() => undefined)
      .then(() => (replica.isComplete ? undefined : replica.pull()))
      .catch(() => undefined);
    return replica;
  }

  private closeReplicas(): void {
    const closures = [...this.replicasByCompanyId.values()].map((replica) => replica.close());
    this.pendingClosure = Promise.all([this.pendingClosure, ...closures]);
  }

  private followCompanies(): void {
    const { userId, companies } = this.dependencies.companies.state.getSnapshot();
    if (userId !== this.userId) {
      this.closeReplicas();
      this.replicasByCompanyId.clear();
      this.userId = userId;
    }
    for (const [companyId, { isClosed }] of this.replicasByCompanyId) {
      if (isClosed && !companies.some(({ id }) => id === companyId))
        this.replicasByCompanyId.delete(companyId);
    }
    for (const { id } of companies) this.getReplica(id);
    this.publishState();
  }

  private applyPendingChange(removed: readonly PendingEdit[], added: readonly PendingEdit[]): void {
    // Adding first keeps a row whose edit is being replaced from leaving the list in between.
    for (const edit of added) this.replicasByCompanyId.get(edit.companyId)?.inventory.addEdit(edit);
    for (const edit of removed) this.replicasByCompanyId.get(edit.companyId)?.inventory.removeEdit(edit);
    if (removed.length + added.length > 0) this.publishState();
  }

  private async eraseCompany(companyId: string): Promise<void> {
    const keyPrefix = this.getKeyPrefix(companyId);
    await this.replicasByCompanyId.get(companyId)?.close();
    await this.dependencies.documents.erasePrefix(keyPrefix);
  }

  private publishState(): void {
    const replica = this.getSelectedReplica();
    if (!replica) return this.state.setSnapshot(NO_COMPANY_STATE);
    const conflicts = replica.conflicts.getSnapshot();
    this.state.setSnapshot({ status: getStatus(replica), view: replica.inventory.view, conflicts });
  }
}
