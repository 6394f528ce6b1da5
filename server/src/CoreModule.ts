import { type DynamicModule, Module } from "@nestjs/common";
import { ServerConfig } from "./config/ServerConfig.js";
import { Database } from "./database/Database.js";

/** Makes `ServerConfig` and `Database` injectable in every module. */
@Module({})
export class CoreModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return {
      module: CoreModule,
      global: true,
      providers: [
        { provide: ServerConfig, useValue: config },
        { provide: Database, useFactory: () => new Database(config.databaseUrl) },
      ],
      exports: [ServerConfig, Database],
    };
  }
}
