import { Module } from "@nestjs/common";
import { AccountSyncController } from "./AccountSyncController.js";
import { FavouriteService } from "./FavouriteService.js";
import { PlanService } from "./PlanService.js";
import { RevisionLog } from "./RevisionLog.js";

@Module({
  controllers: [AccountSyncController],
  providers: [FavouriteService, PlanService, RevisionLog],
  exports: [FavouriteService, PlanService],
})
export class AccountSyncModule {}
