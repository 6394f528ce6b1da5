import { Injectable } from "@nestjs/common";
import { CompanyAccess, type CompanyActor } from "../companies/CompanyAccess.js";
import { isAnyOf } from "../database/bulkQueries.js";
import { Database } from "../database/Database.js";
import {
  matchTouchedItems,
  matchTouchedLocations,
  selectConflicts,
  selectItems,
  selectLocations,
} from "./inventoryQueries.js";
import { inventoryHistory } from "./inventoryTables.js";
import { applyWrite } from "./writes/applyWrite.js";
import type { ChangeSet } from "./writes/ChangeSet.js";
import { type BatchScope, getBatchScope, loadChangeSet, saveChangeSet } from "./writes/changeSetStore.js";
import type { InventoryBatchResult, InventoryWrite } from "./writeSchemas.js";

@Injectable()
export class InventoryWriteService {
  constructor(
    private readonly database: Database,
    private readonly access: CompanyAccess,
  ) {}

  /** Loads `scope`, runs `applyChanges` on it and saves the result, in one transaction. */
  changeInventory<Result>(
    actor: CompanyActor,
    scope: BatchScope,
    applyChanges: (changes: ChangeSet) => Result,
  ): Promise<Result> {
    return this.access.runLocked(actor, async (transaction, company) => {
      const changes = await loadChangeSet(transaction, company, actor.userId, scope);
      const result = applyChanges(changes);
      await saveChangeSet(transaction, changes);
      return result;
    });
  }

  async applyBatch(actor: CompanyActor, writes: readonly InventoryWrite[]): Promise<InventoryBatchResult> {
    const scope = getBatchScope(writes);
    const outcomes = await this.changeInventory(actor, scope, (changes) =>
      writes.map((write) => applyWrite(changes, write)),
    );

    // The rest comes from the history, so a replay is answered exactly like a first delivery.
    const isInBatch = isAnyOf(inventoryHistory.operationId, scope.operationIds);
    const [conflicts, items, locations] = await Promise.all([
      selectConflicts(this.database, actor.companyId, isInBatch),
      selectItems(this.database, actor.companyId, matchTouchedItems(isInBatch)),
      selectLocations(this.database, actor.companyId, matchTouchedLocations(isInBatch)),
    ]);
    const conflictsById = new Map(conflicts.map((conflict) => [conflict.id, conflict]));
    return {
      results: outcomes.map((outcome) => ({
        ...outcome,
        conflict: conflictsById.get(outcome.operationId) ?? null,
      })),
      items,
      locations,
    };
  }
}
