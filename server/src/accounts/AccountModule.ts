import { Module } from "@nestjs/common";
import { AccountSyncModule } from "../accountSync/AccountSyncModule.js";
import { CompaniesModule } from "../companies/CompaniesModule.js";
import { SupportModule } from "../support/SupportModule.js";
import { AccountController } from "./AccountController.js";
import { AccountService } from "./AccountService.js";

@Module({
  imports: [AccountSyncModule, CompaniesModule, SupportModule],
  controllers: [AccountController],
  providers: [AccountService],
})
export class AccountModule {}
