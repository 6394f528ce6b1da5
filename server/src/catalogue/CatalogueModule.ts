import { Module } from "@nestjs/common";
import { BrandDownloadCache } from "./BrandDownloadCache.js";
import { CatalogueController } from "./CatalogueController.js";
import { CatalogueService } from "./CatalogueService.js";
import { ClockReader } from "./ClockReader.js";
import { IndexCache } from "./IndexCache.js";

@Module({
  controllers: [CatalogueController],
  providers: [BrandDownloadCache, CatalogueService, ClockReader, IndexCache],
  exports: [IndexCache],
})
export class CatalogueModule {}
