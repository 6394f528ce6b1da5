import type { DeviceAdapters } from "../device/adapters";
import { ApiClient } from "../protocol/ApiClient";
import { DocumentStorage } from "../storage/DocumentStorage";
import { DipSettingsService } from "./dip/DipSettingsService";
import { CompareService } from "./compare/CompareService";
import { PlanService } from "./plans/PlanService";
import { LiveProgressService } from "./live/LiveProgressService";
import { PreferencesService } from "./preferences/PreferencesService";
import { SyncService } from "./sync/SyncService";

export interface Services {
  readonly device: DeviceAdapters;
  readonly documents: DocumentStorage;
  readonly api: ApiClient;
  readonly sync: SyncService;
  readonly preferences: PreferencesService;
  readonly live: LiveProgressService;
  readonly compare: CompareService;
  readonly dipSettings: DipSettingsService;
  readonly plans: PlanService;
}

/** The composition root. Resolves once the data that the first screen needs is loaded. */
export async function createServices(device: DeviceAdapters): Promise<Services> {
  const documents = new DocumentStorage(device.values, device.createId);
  const api = new ApiClient(device);
  const sync = new SyncService(device, documents);
  const preferences = new PreferencesService(documents);
  const dipSettings = new DipSettingsService(documents);
  const compare = new CompareService(documents);
  const plans = new PlanService(device, documents);
  const live = new LiveProgressService(documents, plans);

  await Promise.all([sync.lastSyncAt.load(), preferences.load(), compare.load(), dipSettings.load()]);
  sync.start();

  return {
    device,
    documents,
    api,
    sync,
    preferences,
    live,
    compare,
    dipSettings,
    plans,
  };
}
