import { Controller, Get } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { sql } from "drizzle-orm";
import { Public } from "../auth/authDecorators.js";
import { Database } from "../database/Database.js";
import { OK_RESPONSE, type OkResponse, okResponseSchema } from "../http/commonSchemas.js";

@Public()
@Controller("health")
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOkResponse({ standardSchema: okResponseSchema, description: "The server can reach its database." })
  async checkHealth(): Promise<OkResponse> {
    await this.database.execute(sql`select 1`);
    return OK_RESPONSE;
  }
}
