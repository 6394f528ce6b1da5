import { z } from "zod";
import type { DeviceAdapters } from "../../device/adapters";
import type { ApiClient } from "../../protocol/ApiClient";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

/** Smaller differences are network latency, and are not worth a storage write. */
const OFFSET_TOLERANCE_MS = 1000;

/** The server's time, estimated from the device's clock. The offset is stored for launches without a network. */
export class ServerClock {
  private readonly storedOffsetMs: StoredDocument<number>;

  constructor(
    private readonly device: Pick<DeviceAdapters, "getTime">,
    private readonly api: Pick<ApiClient, "clockOffsetMs">,
    documents: DocumentStorage,
  ) {
    this.storedOffsetMs = new StoredDocument(documents, {
      key: "sync/clockOffsetMs",
      schemaVersion: 1,
      schema: z.number(),
      initialValue: 0,
    });
    api.clockOffsetMs.subscribe(() => this.storeOffset());
  }

  load(): Promise<void> {
    return this.storedOffsetMs.load();
  }

  getTime(): number {
    return this.device.getTime() + this.getOffsetMs();
  }

  private getOffsetMs(): number {
    return this.api.clockOffsetMs.getSnapshot() ?? this.storedOffsetMs.getSnapshot();
  }

  private storeOffset(): void {
    const offsetMs = this.getOffsetMs();
    this.storedOffsetMs
      .update((storedMs) => (Math.abs(offsetMs - storedMs) > OFFSET_TOLERANCE_MS ? offsetMs : storedMs))
      // The next response tries again.
      .catch(() => undefined);
  }
}
