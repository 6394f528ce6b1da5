import { randomUUID } from "node:crypto";
import type { InventoryItem, Location } from "../../src/inventory/inventorySchemas.js";
import type { InventoryWrite, WriteResult } from "../../src/inventory/writeSchemas.js";
import type { UserClient } from "../support/companies.js";
import { createWrite, fetchInventory, sendWrites } from "../support/inventory.js";

const LOCATION_NAMES = ["Warehouse", "Van", "Dock", "Studio"];

export type NetworkEvent = "sync" | "loseResponse" | "restartDuringRead";

export interface Edit {
  readonly type: InventoryWrite["type"];
  readonly fixtureIndex: number;
  readonly locationIndex: number;
  readonly otherLocationIndex: number;
  readonly quantity: number;
}

/** Follows the sync protocol as the app does: a persisted queue, stored rows and a cursor. */
export class SimulatedDevice {
  readonly items = new Map<string, InventoryItem>();
  readonly locations = new Map<string, Location>();
  readonly writes: InventoryWrite[] = [];
  readonly results = new Map<string, WriteResult>();
  private queue: InventoryWrite[] = [];
  private cursor?: string;

  constructor(
    private readonly client: UserClient,
    private readonly fixtureIds: readonly string[],
    private readonly clockErrorMinutes: number,
  ) {}

  edit(edit: Edit, minute: number) {
    const write = this.createWrite(edit, minute + this.clockErrorMinutes);
    this.queue.push(write);
    this.writes.push(write);
  }

  /** The server commits the queue, but the connection drops before the response arrives. */
  async loseResponse() {
    if (this.queue.length > 0) await sendWrites(this.client, ...this.queue);
  }

  /** The app is killed after storing a page's rows and before storing its cursor. */
  async restartDuringRead() {
    this.store(await fetchInventory(this.client, this.cursor));
  }

  async sync() {
    if (this.queue.length > 0) {
      const response = await sendWrites(this.client, ...this.queue);
      for (const result of response.results) this.results.set(result.operationId, result);
      this.store(response);
      this.queue = [];
    }
    const page = await fetchInventory(this.client, this.cursor);
    this.store(page);
    this.cursor = page.cursor;
  }

  private store({ items, locations }: { items: InventoryItem[]; locations: Location[] }) {
    for (const item of items) this.items.set(item.fixtureId + item.locationId, item);
    for (const location of locations) this.locations.set(location.id, location);
  }

  private createWrite({ type, quantity, ...indexes }: Edit, minute: number): InventoryWrite {
    const locationIds = [
      ...[...this.locations.values()].filter(({ deleted }) => !deleted).map(({ id }) => id),
      ...this.queue.flatMap((write) => (write.type === "create_location" ? write.locationId : [])),
    ];
    const fixtureId = this.fixtureIds[indexes.fixtureIndex % this.fixtureIds.length]!;
    const locationId = locationIds[indexes.locationIndex % locationIds.length];
    const otherId = locationIds[indexes.otherLocationIndex % locationIds.length];
    const name = LOCATION_NAMES[indexes.otherLocationIndex % LOCATION_NAMES.length]!;
    if (type === "create_location" || !locationId || !otherId) {
      return createWrite("create_location", minute, { locationId: randomUUID(), name });
    }
    const base = this.getBase(fixtureId, locationId);
    switch (type) {
      case "set":
        return createWrite(type, minute, { fixtureId, locationId, quantity, notes: "", base });
      case "delete":
        return createWrite(type, minute, { fixtureId, locationId, base });
      case "move": {
        const ends = { fromLocationId: locationId, toLocationId: otherId };
        const bases = { fromBase: base, toBase: this.getBase(fixtureId, otherId) };
        return createWrite(type, minute, { fixtureId, quantity: (quantity % 3) + 1, ...ends, ...bases });
      }
      case "rename_location":
        return createWrite(type, minute, { locationId, name });
      case "delete_location":
        return createWrite(type, minute, { locationId, destinationLocationId: otherId });
    }
  }

  private getBase(fixtureId: string, locationId: string) {
    const pending = this.queue.findLast(
      (write) => write.type === "set" && write.fixtureId === fixtureId && write.locationId === locationId,
    );
    if (pending?.type === "set")
      return { operationId: pending.operationId, quantity: pending.quantity, notes: pending.notes };
    const item = this.items.get(fixtureId + locationId);
    return item && !item.deleted ? item : null;
  }
}
