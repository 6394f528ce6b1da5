import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/CompaniesModule.js";
import { InventoryController } from "./InventoryController.js";
import { InventoryReadService } from "./InventoryReadService.js";
import { InventoryWriteService } from "./InventoryWriteService.js";

@Module({
  imports: [CompaniesModule],
  controllers: [InventoryController],
  providers: [InventoryReadService, InventoryWriteService],
  exports: [InventoryReadService, InventoryWriteService],
})
export class InventoryModule {}
