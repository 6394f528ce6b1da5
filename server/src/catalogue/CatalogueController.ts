import { Controller, Get, Param, Query, Res } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import type { Response } from "express";
import { z } from "zod";
import { Public } from "../auth/authDecorators.js";
import { sendCachedJson, sendGzippedJson } from "../http/gzippedJson.js";
import { BrandDownloadCache } from "./BrandDownloadCache.js";
import {
  catalogueIndexSchema,
  cataloguePageSchema,
  type ChangesQuery,
  changesQuerySchema,
} from "./catalogueSchemas.js";
import { CatalogueService } from "./CatalogueService.js";
import { IndexCache } from "./IndexCache.js";

@Public()
@Controller("catalogue")
export class CatalogueController {
  constructor(
    private readonly catalogueService: CatalogueService,
    private readonly brandDownloadCache: BrandDownloadCache,
    private readonly indexCache: IndexCache,
  ) {}

  @Get()
  @ApiOperation({
    summary: "Rows changed since a cursor, removals included",
    description: "409 `cursor_ahead` means that the database was restored: download the catalogue again.",
  })
  @ApiOkResponse({ standardSchema: cataloguePageSchema })
  async getChanges(
    @Query({ schema: changesQuerySchema }) query: ChangesQuery,
    @Res() response: Response,
  ): Promise<void> {
    sendGzippedJson(response, await this.catalogueService.readChanges(query));
  }

  @Get("index")
  @ApiOperation({
    summary: "Every listed brand with its download sizes, and a summary of every listed fixture",
  })
  @ApiOkResponse({ standardSchema: catalogueIndexSchema })
  async getIndex(@Res() response: Response): Promise<void> {
    const cachedIndex = await this.indexCache.getIndex();
    sendCachedJson(response, cachedIndex.response);
  }

  @Get("brands/:id")
  @ApiOperation({
    summary: "One brand with all its listed fixtures",
    description: "`cursor` is the brand's `updatedAt`. An unknown ID gets 404 `brand_not_found`.",
  })
  @ApiOkResponse({ standardSchema: cataloguePageSchema })
  async getBrand(
    @Param("id", { schema: z.uuid() }) brandId: string,
    @Res() response: Response,
  ): Promise<void> {
    sendCachedJson(response, await this.brandDownloadCache.getDownload(brandId));
  }

  @Get("fixtures/:id")
  @ApiOperation({
    summary: "One fixture with its brand",
    description: "An unknown or removed fixture gets 404 `fixture_not_found`.",
  })
  @ApiOkResponse({ standardSchema: cataloguePageSchema })
  async getFixture(
    @Param("id", { schema: z.uuid() }) fixtureId: string,
    @Res() response: Response,
  ): Promise<void> {
    sendGzippedJson(response, await this.catalogueService.readFixture(fixtureId));
  }
}
