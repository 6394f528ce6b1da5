import { Body, Get, Put, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import type { CompanyActor } from "../companies/CompanyAccess.js";
import { Actor, CompanyScopedController } from "../companies/CompanyGuard.js";
import {
  type HistoryPage,
  historyPageSchema,
  type HistoryQuery,
  historyQuerySchema,
} from "./historySchemas.js";
import { InventoryReadService } from "./InventoryReadService.js";
import {
  type InventoryPage,
  inventoryPageSchema,
  type InventoryQuery,
  inventoryQuerySchema,
  type LocationList,
  locationListSchema,
} from "./inventorySchemas.js";
import { InventoryWriteService } from "./InventoryWriteService.js";
import {
  type InventoryBatch,
  type InventoryBatchResult,
  inventoryBatchResultSchema,
  inventoryBatchSchema,
} from "./writeSchemas.js";

@CompanyScopedController()
export class InventoryController {
  constructor(
    private readonly reads: InventoryReadService,
    private readonly writes: InventoryWriteService,
  ) {}

  @Get("inventory")
  @ApiOkResponse({ standardSchema: inventoryPageSchema })
  getInventory(
    @Actor() actor: CompanyActor,
    @Query({ schema: inventoryQuerySchema }) query: InventoryQuery,
  ): Promise<InventoryPage> {
    return this.reads.getChanges(actor, query.since);
  }

  @Put("inventory")
  @ApiOkResponse({ standardSchema: inventoryBatchResultSchema })
  writeInventory(
    @Actor() actor: CompanyActor,
    @Body({ schema: inventoryBatchSchema }) body: InventoryBatch,
  ): Promise<InventoryBatchResult> {
    return this.writes.applyBatch(actor, body.writes);
  }

  @Get("inventory/history")
  @ApiOkResponse({ standardSchema: historyPageSchema })
  getHistory(
    @Actor() actor: CompanyActor,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
  ): Promise<HistoryPage> {
    return this.reads.getHistory(actor.companyId, query);
  }

  @Get("locations")
  @ApiOkResponse({ standardSchema: locationListSchema })
  async listLocations(@Actor() actor: CompanyActor): Promise<LocationList> {
    return { locations: await this.reads.listLocations(actor.companyId) };
  }
}
