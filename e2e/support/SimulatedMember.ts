import type { PendingEdit } from "../../src/domain/inventory/edits";
import type { InventoryFixture } from "../../src/domain/inventory/inventory";
import { InventoryEditError } from "../../src/domain/inventory/InventoryEditError";
import { StorageError } from "../../src/storage/StorageError";
import { createCaptivePortalResponse, dropConnection } from "../../test/support/responses";
import { type HeadlessApp, launchHeadlessApp } from "./headlessApp";

const LOCATION_NAMES = ["Warehouse", "Van", "Stage", "Repair"];

export const EDITS = [
  "add",
  "step",
  "count",
  "delete",
  "move",
  "addLocation",
  "renameLocation",
  "deleteLocation",
] as const;
export const EVENTS = [
  "sync",
  "connect",
  "disconnect",
  "loseResponses",
  "joinPortal",
  "restart",
  "killInSync",
] as const;

export interface SimulationStep {
  readonly action: (typeof EDITS | typeof EVENTS)[number];
  /** Select the row, location and quantity that the action uses. */
  readonly choices: readonly [number, number, number];
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

async function fetchAndLoseResponse(request: Request): Promise<Response> {
  await (await fetch(request)).arrayBuffer();
  return dropConnection();
}

/** One member's device in the simulation. It records every write that the app stored in its queue. */
export class SimulatedMember {
  /** By storage key, so a run of taps that was merged into one write counts once. */
  readonly storedEditsByKey = new Map<string, PendingEdit>();

  constructor(
    public app: HeadlessApp,
    private readonly fixtures: readonly InventoryFixture[],
  ) {
    this.recordQueuedEdits();
  }

  getView() {
    return this.app.inventory.state.getSnapshot().view;
  }

  listRows() {
    return this.getView()
      .getLocations()
      .flatMap(({ id }) => this.getView().listLocationRows(id));
  }

  /** The operations that the server refused and that the app shows as failed. */
  listFailedOperationIds() {
    const { failed } = this.app.writeQueue.state.getSnapshot();
    return [...this.storedEditsByKey]
      .filter(([key]) => failed.some(({ id }) => key.endsWith(id)))
      .map(([, { operationId }]) => operationId);
  }

  async performStep(step: SimulationStep) {
    try {
      await this.performAction(step);
    } catch (error) {
      // The user is told of these, and nothing has changed.
      if (!(error instanceof InventoryEditError || error instanceof StorageError)) throw error;
    }
  }

  async connect(handleRequest: (request: Request) => Promise<Response> = fetch) {
    this.app.device.handleRequest = handleRequest;
    this.app.device.setConnected(true);
    await this.app.sync.requestSync();
  }

  async restart() {
    this.app = await launchHeadlessApp(this.app.device.restart(), this.app.email);
    this.recordQueuedEdits();
    // Offline, this resolves once the stored rows are read.
    await this.app.inventory.pull().catch(() => undefined);
  }

  private async performAction({ action, choices: [first, second, third] }: SimulationStep) {
    const { inventoryEdits: edits, device, sync } = this.app;
    const row = pickItem(this.listRows(), first);
    const locations = this.getView().getLocations();
    const location = pickItem(locations, second);
    const name = pickItem(LOCATION_NAMES, third)!;
    switch (action) {
      case "add":
        return (
          location &&
          edits.addUnits(pickItem(this.fixtures, first)!, location.id, { quantity: third, notes: "" })
        );
      case "step":
        return row && Promise.all([1, 1, -1].map((step) => edits.stepQuantity(row, step)));
      case "count":
        return row && edits.updateRow(row, { quantity: third, notes: `Note ${second}` });
      case "delete":
        return row && edits.deleteRow(row);
      case "move":
        return row && location && edits.moveUnits(row, location.id, 1 + (third % Math.max(row.quantity, 1)));
      case "addLocation":
        return edits.createLocation(name);
      case "renameLocation":
        return location && edits.renameLocation(location.id, name);
      case "deleteLocation":
        return location && edits.deleteLocation(location.id, pickItem(locations, first)!.id);
      case "sync":
        return sync.requestSync();
      case "connect":
        return this.connect();
      case "disconnect":
        return device.setConnected(false);
      case "loseResponses":
        return this.connect(fetchAndLoseResponse);
      case "joinPortal":
        return this.connect(async () => createCaptivePortalResponse());
      case "restart":
        return this.restart();
      case "killInSync":
        device.values.killAtWriteCount = device.values.writeCount + (first % 6);
        await this.connect();
        return this.restart();
    }
  }

  private recordQueuedEdits() {
    const { values } = this.app.device;
    const setValues = values.setValues.bind(values);
    values.setValues = async (entries) => {
      await setValues(entries);
      for (const [key, value] of entries) {
        const write = key.startsWith("queue/") && JSON.parse(value).data;
        if (write?.kind === "inventory") this.storedEditsByKey.set(key, write.payload);
      }
    };
  }
}
