import { Module } from "@nestjs/common";
import { CatalogueModule } from "../catalogue/CatalogueModule.js";
import { CompaniesModule } from "../companies/CompaniesModule.js";
import { InventoryModule } from "../inventory/InventoryModule.js";
import { StockImportController } from "./StockImportController.js";
import { StockImportService } from "./StockImportService.js";
import { StockPreviewService } from "./StockPreviewService.js";

@Module({
  imports: [CatalogueModule, CompaniesModule, InventoryModule],
  controllers: [StockImportController],
  providers: [StockImportService, StockPreviewService],
})
export class StockImportModule {}
