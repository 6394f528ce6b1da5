import { type DynamicModule, Module } from "@nestjs/common";
import { AccountModule } from "./accounts/AccountModule.js";
import { AuthModule } from "./auth/AuthModule.js";
import { CatalogueModule } from "./catalogue/CatalogueModule.js";
import { CompaniesModule } from "./companies/CompaniesModule.js";
import type { ServerConfig } from "./config/ServerConfig.js";
import { CoreModule } from "./CoreModule.js";
import { HealthModule } from "./health/HealthModule.js";
import { InventoryModule } from "./inventory/InventoryModule.js";
import { InvitesModule } from "./invites/InvitesModule.js";
import { MediaModule } from "./media/MediaModule.js";
import { SearchModule } from "./search/SearchModule.js";
import { StockImportModule } from "./stockImport/StockImportModule.js";

@Module({
  imports: [
    AccountModule,
    AuthModule,
    HealthModule,
    CatalogueModule,
    SearchModule,
    MediaModule,
    CompaniesModule,
    InvitesModule,
    InventoryModule,
    StockImportModule,
  ],
})
export class AppModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return { module: AppModule, imports: [CoreModule.forRoot(config)] };
  }
}
