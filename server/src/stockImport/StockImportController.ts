import { Body, HttpCode, HttpStatus, Post, Req } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiOkResponse } from "@nestjs/swagger";
import type { Request } from "express";
import type { CompanyActor } from "../companies/CompanyAccess.js";
import { Actor, CompanyScopedController } from "../companies/CompanyGuard.js";
import {
  type StockImport,
  type StockImportResult,
  stockImportResultSchema,
  stockImportSchema,
  type StockPreview,
  stockPreviewSchema,
} from "./stockImportSchemas.js";
import { StockImportService } from "./StockImportService.js";
import { StockPreviewService } from "./StockPreviewService.js";

@CompanyScopedController("inventory/import")
export class StockImportController {
  constructor(
    private readonly previews: StockPreviewService,
    private readonly imports: StockImportService,
  ) {}

  @Post("preview")
  @HttpCode(HttpStatus.OK)
  @ApiConsumes("application/octet-stream")
  @ApiBody({ description: "A CSV or XLSX file.", schema: { type: "string", format: "binary" } })
  @ApiOkResponse({ standardSchema: stockPreviewSchema, description: "Nothing has been written." })
  previewImport(@Actor() actor: CompanyActor, @Req() request: Request): Promise<StockPreview> {
    const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
    return this.previews.createPreview(actor.companyId, bytes);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: stockImportResultSchema })
  confirmImport(
    @Actor() actor: CompanyActor,
    @Body({ schema: stockImportSchema }) body: StockImport,
  ): Promise<StockImportResult> {
    return this.imports.importStock(actor, body);
  }
}
