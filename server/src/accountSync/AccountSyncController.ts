import { Body, Controller, Delete, Get, Param, Patch, Put, Query } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { z } from "zod";
import { type AuthenticatedUser, CurrentUser } from "../auth/authDecorators.js";
import {
  type ChangeFavourites,
  changeFavouritesSchema,
  favouritePageSchema,
  type FavouriteRecord,
} from "./favouriteSchemas.js";
import { FavouriteService } from "./FavouriteService.js";
import {
  type DeletePlanQuery,
  deletePlanQuerySchema,
  planPageSchema,
  type PlanRecord,
  planRecordSchema,
  type SavePlan,
  savePlanSchema,
} from "./planSchemas.js";
import { PlanService } from "./PlanService.js";
import {
  type Page,
  type PageQuery,
  pageQuerySchema,
  type WriteResult,
  writeResultSchema,
} from "./revisionSchemas.js";

@Controller("account")
export class AccountSyncController {
  constructor(
    private readonly favouriteService: FavouriteService,
    private readonly planService: PlanService,
  ) {}

  @Get("favourites")
  @ApiOkResponse({ standardSchema: favouritePageSchema, description: "Favourites changed after `since`." })
  listFavouriteChanges(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FavouriteRecord>> {
    return this.favouriteService.listChanges(user.id, query);
  }

  @Patch("favourites")
  @ApiOkResponse({ standardSchema: writeResultSchema, description: "The batch is applied." })
  changeFavourites(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: changeFavouritesSchema }) body: ChangeFavourites,
  ): Promise<WriteResult> {
    return this.favouriteService.changeFavourites(user.id, body);
  }

  @Get("plans")
  @ApiOkResponse({ standardSchema: planPageSchema, description: "Plans changed after `since`." })
  listPlanChanges(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PlanRecord>> {
    return this.planService.listChanges(user.id, query);
  }

  @Put("plans")
  @ApiOkResponse({
    standardSchema: writeResultSchema,
    description:
      "The plan is stored. A version that changed after `baseRevision` is kept as a separate plan.",
  })
  savePlan(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: savePlanSchema }) body: SavePlan,
  ): Promise<WriteResult> {
    return this.planService.savePlan(user.id, body);
  }

  @Delete("plans/:planId")
  @ApiOkResponse({
    standardSchema: planRecordSchema,
    description: "A tombstone, or the kept plan when it changed after `baseRevision`.",
  })
  deletePlan(
    @CurrentUser() user: AuthenticatedUser,
    @Param("planId", { schema: z.uuid() }) planId: string,
    @Query({ schema: deletePlanQuerySchema }) query: DeletePlanQuery,
  ): Promise<PlanRecord> {
    return this.planService.deletePlan(user.id, planId, query.baseRevision);
  }
}
