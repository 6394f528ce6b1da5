import { Module } from "@nestjs/common";
import { CatalogueModule } from "../catalogue/CatalogueModule.js";
import { SearchController } from "./SearchController.js";
import { SearchService } from "./SearchService.js";

@Module({
  imports: [CatalogueModule],
  controllers: [SearchController],
  providers: [SearchService],
  exports: [SearchService],
})
export class SearchModule {}
