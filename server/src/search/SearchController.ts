import { Controller, Get, Query } from "@nestjs/common";
import { ApiOkResponse, ApiOperation } from "@nestjs/swagger";
import {
  type SearchQuery,
  searchQuerySchema,
  type SearchResult,
  searchResultSchema,
} from "./searchSchemas.js";
import { Public } from "../auth/authDecorators.js";
import { SearchService } from "./SearchService.js";

@Public()
@Controller("search")
export class SearchController {
  constructor(private readonly searchService: SearchService) {}

  @Get()
  @ApiOperation({ summary: "Listed fixtures that match a text and filters" })
  @ApiOkResponse({ standardSchema: searchResultSchema })
  async searchFixtures(@Query({ schema: searchQuerySchema }) query: SearchQuery): Promise<SearchResult> {
    return { fixtures: await this.searchService.searchFixtures(query) };
  }
}
