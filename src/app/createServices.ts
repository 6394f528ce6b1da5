import type { DeviceAdapters } from "../device/adapters";
import type { SupportTicket } from "../domain/account/supportTicket";
import { ApiClient } from "../protocol/ApiClient";
import { DocumentStorage } from "../storage/DocumentStorage";
import { SessionService } from "./account/SessionService";
import { registerSupportTickets } from "./account/supportTickets";
import { AccountSyncService } from "./account/sync/AccountSyncService";
import { FavouriteService } from "./favourites/FavouriteService";
import { DipSettingsService } from "./dip/DipSettingsService";
import { type CompanyServices, createCompanyServices } from "./company/createCompanyServices";
import { CompareService } from "./compare/CompareService";
import { PlanService } from "./plans/PlanService";
import { LiveProgressService } from "./live/LiveProgressService";
import { createCatalogueServices, type CatalogueServices } from "./catalogue/createCatalogueServices";
import { PreferencesService } from "./preferences/PreferencesService";
import { ServerClock } from "./queue/ServerClock";
import type { WriteChannel } from "./queue/writeKind";
import { WriteQueue } from "./queue/WriteQueue";
import { RecentService } from "./recents/RecentService";
import { SyncService } from "./sync/SyncService";

export interface Services extends CatalogueServices, CompanyServices {
  readonly device: DeviceAdapters;
  readonly documents: DocumentStorage;
  readonly api: ApiClient;
  readonly sync: SyncService;
  readonly session: SessionService;
  readonly accountSync: AccountSyncService;
  readonly favourites: FavouriteService;
  readonly recents: RecentService;
  readonly writeQueue: WriteQueue;
  readonly supportTickets: WriteChannel<SupportTicket>;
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
  const session = new SessionService(device.secrets, api, documents);
  const clock = new ServerClock(device, api, documents);
  const writeQueue = new WriteQueue({ documents, createId: device.createId, clock, sync, session });
  session.registerAccountData(writeQueue);
  session.registerAccountData({ getUnsentCount: () => 0, erase: () => device.sharing.removeCopies() });
  const supportTickets = registerSupportTickets(writeQueue, api);
  const companyServices = createCompanyServices({ device, documents, api, sync, session, writeQueue });
  const { catalogue, downloads, media } = await createCatalogueServices(device, documents, api, sync);
  const preferences = new PreferencesService(documents);
  const dipSettings = new DipSettingsService(documents);
  const compare = new CompareService(documents);
  const plans = new PlanService(device, documents);
  const live = new LiveProgressService(documents, plans);
  const favourites = new FavouriteService(device, documents, catalogue);
  const recents = new RecentService(device, documents);
  const accountSync = new AccountSyncService({
    api,
    documents,
    createId: device.createId,
    session,
    sync,
    plans,
    favourites,
  });

  await session.load();
  await Promise.all([
    clock.load(),
    writeQueue.load(),
    companyServices.companies.load(),
    sync.lastSyncAt.load(),
    preferences.load(),
    compare.load(),
    recents.load(),
    dipSettings.load(),
  ]);
  // Loading pins the favourites in the catalogue. Every later use of them repeats a load that failed.
  favourites.load().catch(() => undefined);
  accountSync.start();
  sync.start();

  return {
    device,
    documents,
    api,
    sync,
    session,
    accountSync,
    favourites,
    recents,
    writeQueue,
    supportTickets,
    ...companyServices,
    catalogue,
    downloads,
    media,
    preferences,
    live,
    compare,
    dipSettings,
    plans,
  };
}
