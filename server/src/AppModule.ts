import { type DynamicModule, Module } from "@nestjs/common";
import type { ServerConfig } from "./config/ServerConfig.js";
import { CoreModule } from "./CoreModule.js";
import { HealthModule } from "./health/HealthModule.js";

@Module({
  imports: [HealthModule],
})
export class AppModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return { module: AppModule, imports: [CoreModule.forRoot(config)] };
  }
}
