import { type DynamicModule, Module } from "@nestjs/common";
import { AccountModule } from "./accounts/AccountModule.js";
import { AuthModule } from "./auth/AuthModule.js";
import { CatalogueModule } from "./catalogue/CatalogueModule.js";
import type { ServerConfig } from "./config/ServerConfig.js";
import { CoreModule } from "./CoreModule.js";
import { HealthModule } from "./health/HealthModule.js";
import { MediaModule } from "./media/MediaModule.js";
import { SearchModule } from "./search/SearchModule.js";

@Module({
  imports: [AccountModule, AuthModule, HealthModule, CatalogueModule, SearchModule, MediaModule],
})
export class AppModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return { module: AppModule, imports: [CoreModule.forRoot(config)] };
  }
}
