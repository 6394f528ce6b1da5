import { Body, Delete, Get, HttpCode, HttpStatus, Param, Patch, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { idSchema, OK_RESPONSE, type OkResponse, okResponseSchema } from "../http/commonSchemas.js";
import { CompaniesService } from "./CompaniesService.js";
import type { CompanyActor } from "./CompanyAccess.js";
import { Actor, CompanyScopedController, OwnersOnly } from "./CompanyGuard.js";
import {
  type ChangeRole,
  changeRoleSchema,
  type Company,
  companySchema,
  type MemberList,
  memberListSchema,
  type RenameCompany,
  renameCompanySchema,
  type TransferOwnership,
  transferOwnershipSchema,
} from "./companySchemas.js";
import { MembershipsService } from "./MembershipsService.js";

@CompanyScopedController()
export class CompanyController {
  constructor(
    private readonly companies: CompaniesService,
    private readonly memberships: MembershipsService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: companySchema })
  getCompany(@Actor() actor: CompanyActor): Promise<Company> {
    return this.companies.getCompany(actor);
  }

  @Patch()
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: companySchema })
  renameCompany(
    @Actor() actor: CompanyActor,
    @Body({ schema: renameCompanySchema }) body: RenameCompany,
  ): Promise<Company> {
    return this.companies.renameCompany(actor, body.name);
  }

  @Delete()
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: okResponseSchema })
  async deleteCompany(@Actor() actor: CompanyActor): Promise<OkResponse> {
    await this.companies.deleteCompany(actor);
    return OK_RESPONSE;
  }

  @Get("members")
  @ApiOkResponse({ standardSchema: memberListSchema })
  async listMembers(@Actor() actor: CompanyActor): Promise<MemberList> {
    return { members: await this.memberships.listMembers(actor.companyId) };
  }

  @Patch("members/:userId")
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: memberListSchema })
  async changeRole(
    @Actor() actor: CompanyActor,
    @Param("userId", { schema: idSchema }) userId: string,
    @Body({ schema: changeRoleSchema }) body: ChangeRole,
  ): Promise<MemberList> {
    await this.memberships.changeRole(actor, userId, body.role);
    return this.listMembers(actor);
  }

  @Delete("members/:userId")
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: memberListSchema })
  async removeMember(
    @Actor() actor: CompanyActor,
    @Param("userId", { schema: idSchema }) userId: string,
  ): Promise<MemberList> {
    await this.memberships.removeMember(actor, userId);
    return this.listMembers(actor);
  }

  @Post("transfer")
  @OwnersOnly()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: memberListSchema })
  async transferOwnership(
    @Actor() actor: CompanyActor,
    @Body({ schema: transferOwnershipSchema }) body: TransferOwnership,
  ): Promise<MemberList> {
    await this.memberships.transferOwnership(actor, body.userId);
    return this.listMembers(actor);
  }

  @Post("leave")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: okResponseSchema })
  async leaveCompany(@Actor() actor: CompanyActor): Promise<OkResponse> {
    await this.memberships.removeMember(actor, actor.userId);
    return OK_RESPONSE;
  }
}
