import { Body, Controller, Get, Post } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import { type AuthenticatedUser, CurrentUser } from "../auth/authDecorators.js";
import { CompaniesService } from "./CompaniesService.js";
import {
  type Company,
  type CompanyList,
  companyListSchema,
  companySchema,
  type CreateCompany,
  createCompanySchema,
} from "./companySchemas.js";

@Controller("companies")
export class CompaniesController {
  constructor(private readonly companies: CompaniesService) {}

  @Get()
  @ApiOkResponse({ standardSchema: companyListSchema })
  async listCompanies(@CurrentUser() user: AuthenticatedUser): Promise<CompanyList> {
    return { companies: await this.companies.listCompanies(user.id) };
  }

  @Post()
  @ApiCreatedResponse({ standardSchema: companySchema })
  createCompany(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: createCompanySchema }) body: CreateCompany,
  ): Promise<Company> {
    return this.companies.createCompany(user.id, body);
  }
}
