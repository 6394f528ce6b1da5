import { randomUUID } from "node:crypto";
import type { components } from "../../src/protocol/schema.generated";

type Schemas = components["schemas"];
type Write = Schemas["InventoryWrite"];

export function buildInventoryFixture(name: string, brandName = "Test brand"): Schemas["InventoryFixture"] {
  return { id: name, name, brandName, bodyShape: "par", footprints: [8], listed: true };
}

/**
 * One company's inventory on a fake server. It applies every write in order of arrival; a test scripts
 * conflicts and refusals with `getOutcome`. The server's own rules are covered by the end-to-end tests.
 */
export class FakeInventory {
  readonly itemsByKey = new Map<string, Schemas["InventoryItem"]>();
  readonly locationsById = new Map<string, Schemas["Location"]>();
  readonly fixturesById = new Map<string, Schemas["InventoryFixture"]>();
  /** Every distinct write, in order of arrival. */
  readonly writes: Write[] = [];
  readonly batchSizes: number[] = [];
  /** Sent with the next page. */
  conflicts: Schemas["InventoryConflict"][] = [];
  pageSize = 2000;
  revision = 0;
  getOutcome: (write: Write) => Partial<Schemas["WriteResult"]> | undefined = () => undefined;
  private readonly resultsByOperationId = new Map<string, Schemas["WriteResult"]>();

  setLocation(id: string, changes: Partial<Schemas["Location"]> = {}) {
    const location = this.locationsById.get(id) ?? { id, name: id, deleted: false, mergedIntoId: null };
    this.locationsById.set(id, { ...location, ...changes, revision: ++this.revision });
  }

  /** A null `quantity` deletes the row. */
  setRow(
    locationId: string,
    fixtureId: string,
    quantity: number | null,
    notes = "",
    operationId = randomUUID(),
  ) {
    if (!this.locationsById.has(locationId)) this.setLocation(locationId);
    const key = `${locationId}/${fixtureId}`;
    this.itemsByKey.delete(key);
    this.itemsByKey.set(key, {
      id: key,
      fixtureId,
      locationId,
      fixture: this.fixturesById.get(fixtureId) ?? buildInventoryFixture(fixtureId),
      quantity: quantity ?? 0,
      notes,
      deleted: quantity === null,
      operationId,
      revision: ++this.revision,
      updatedAt: "2027-01-04T09:30:00.000Z",
      updatedBy: null,
      updatedByName: "Member",
    });
  }

  getQuantity(locationId: string, fixtureId: string) {
    return this.itemsByKey.get(`${locationId}/${fixtureId}`)?.quantity ?? 0;
  }

  readPage(since: string | null): Schemas["InventoryPage"] {
    const reset = Number(since) > this.revision;
    const isNew = ({ revision }: { revision: number }) => reset || revision > Number(since);
    const changed = [...this.itemsByKey.values()].filter(isNew);
    const items = changed.slice(0, this.pageSize);
    const hasMore = items.length < changed.length;
    const cursor = String(hasMore ? items.at(-1)!.revision : this.revision);
    const locations = [...this.locationsById.values()].filter(isNew);
    return { items, locations, conflicts: this.conflicts.splice(0), cursor, hasMore, reset };
  }

  applyBatch(writes: Write[]) {
    this.batchSizes.push(writes.length);
    const results = writes.map(
      (write) => this.resultsByOperationId.get(write.operationId) ?? this.receive(write),
    );
    const fixtureIds = new Set(writes.map((write) => "fixtureId" in write && write.fixtureId));
    const hasLocationDeletion = writes.some(({ type }) => type === "delete_location");
    const items = [...this.itemsByKey.values()].filter(
      (item) => hasLocationDeletion || fixtureIds.has(item.fixtureId),
    );
    return { results, items, locations: [...this.locationsById.values()] };
  }

  private receive(write: Write) {
    const { operationId } = write;
    const applied = { operationId, status: "applied", replayed: false, conflict: null, code: null } as const;
    const result = { ...applied, ...this.getOutcome(write) };
    if (result.status === "applied") this.applyWrite(write);
    this.writes.push(write);
    this.resultsByOperationId.set(operationId, { ...result, replayed: true });
    return result;
  }

  private applyWrite(write: Write) {
    if (write.type === "set") this.setRow(write.locationId, write.fixtureId, write.quantity, write.notes);
    else if (write.type === "delete") this.setRow(write.locationId, write.fixtureId, null);
    else if (write.type === "move")
      this.move(write.fixtureId, write.fromLocationId, write.toLocationId, write.quantity);
    else if (write.type !== "delete_location") this.setLocation(write.locationId, { name: write.name });
    else {
      for (const { locationId, fixtureId, quantity } of [...this.itemsByKey.values()]) {
        if (locationId !== write.locationId || !write.destinationLocationId) continue;
        this.move(fixtureId, locationId, write.destinationLocationId, quantity);
      }
      this.setLocation(write.locationId, { deleted: true });
    }
  }

  private move(fixtureId: string, fromId: string, toId: string, quantity: number) {
    this.setRow(fromId, fixtureId, this.getQuantity(fromId, fixtureId) - quantity || null);
    this.setRow(toId, fixtureId, this.getQuantity(toId, fixtureId) + quantity);
  }
}

export function buildConflict(
  overrides: Partial<Schemas["InventoryConflict"]> = {},
): Schemas["InventoryConflict"] {
  const value = { notes: "", userId: null, updatedAt: "2027-01-04T09:30:00.000Z" };
  return {
    id: randomUUID(),
    type: "lost",
    fixture: buildInventoryFixture("Wash"),
    locationId: "Warehouse",
    locationName: "Warehouse",
    winner: { ...value, quantity: 8, userName: "Member" },
    loser: { ...value, quantity: 5, userName: "Owner" },
    ...overrides,
  };
}
