import { Module } from "@nestjs/common";
import { CompaniesController } from "./CompaniesController.js";
import { CompaniesService } from "./CompaniesService.js";
import { CompanyAccess } from "./CompanyAccess.js";
import { CompanyController } from "./CompanyController.js";
import { MembershipsService } from "./MembershipsService.js";

@Module({
  controllers: [CompaniesController, CompanyController],
  providers: [CompaniesService, CompanyAccess, MembershipsService],
  exports: [CompaniesService, CompanyAccess, MembershipsService],
})
export class CompaniesModule {}
