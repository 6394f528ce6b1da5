import type { DeviceAdapters } from "../../device/adapters";
import type { SessionService } from "../account/SessionService";
import { InventoryEditService } from "../inventory/InventoryEditService";
import { InventoryService } from "../inventory/InventoryService";
import { StockImportService } from "../inventory/StockImportService";
import type { SyncService } from "../sync/SyncService";
import { type CompanyDependencies, CompanyService } from "./CompanyService";
import { InviteService } from "./InviteService";
import { MemberService } from "./MemberService";

export interface CompanyServices {
  readonly companies: CompanyService;
  readonly members: MemberService;
  readonly invites: InviteService;
  readonly inventory: InventoryService;
  readonly inventoryEdits: InventoryEditService;
  readonly stockImport: StockImportService;
}

interface Dependencies extends CompanyDependencies {
  readonly device: Pick<DeviceAdapters, "createId" | "filePicker">;
  readonly session: SessionService;
  readonly sync: SyncService;
}

/** Runs before the session and the write queue load. `companies.load` runs after the session has. */
export function createCompanyServices(dependencies: Dependencies): CompanyServices {
  const { api, device, documents, session, sync, writeQueue } = dependencies;
  const companies = new CompanyService(dependencies);
  const inventory = new InventoryService({ documents, createId: device.createId, companies, writeQueue });

  sync.registerTask(async () => {
    await companies.refresh();
    await inventory.pullAll();
  });
  session.registerAccountData({
    // The write queue counts the unsent edits and invites.
    getUnsentCount: () => 0,
    erase: async (userId) => {
      await inventory.closeAccount(userId);
      await companies.erase(userId);
    },
  });

  return {
    companies,
    members: new MemberService(companies),
    invites: new InviteService(api, companies, writeQueue),
    inventory,
    inventoryEdits: new InventoryEditService(inventory, device.createId),
    stockImport: new StockImportService({ filePicker: device.filePicker, companies, inventory, writeQueue }),
  };
}
