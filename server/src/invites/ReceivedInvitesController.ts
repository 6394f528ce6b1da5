import { Controller, Get, HttpCode, HttpStatus, Param, Post } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { type AuthenticatedUser, CurrentUser } from "../auth/authDecorators.js";
import { CompaniesService } from "../companies/CompaniesService.js";
import { type Company, companySchema } from "../companies/companySchemas.js";
import { idSchema } from "../http/commonSchemas.js";
import { type Invite, type InviteList, inviteListSchema, inviteSchema } from "./inviteSchemas.js";
import { InvitesService } from "./InvitesService.js";

@Controller("invites")
export class ReceivedInvitesController {
  constructor(
    private readonly invites: InvitesService,
    private readonly companies: CompaniesService,
  ) {}

  @Get()
  @ApiOkResponse({ standardSchema: inviteListSchema })
  async listInvites(@CurrentUser() user: AuthenticatedUser): Promise<InviteList> {
    return { invites: await this.invites.listReceivedInvites(user.email) };
  }

  @Post(":inviteId/accept")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: companySchema })
  async acceptInvite(
    @CurrentUser() user: AuthenticatedUser,
    @Param("inviteId", { schema: idSchema }) inviteId: string,
  ): Promise<Company> {
    const { companyId } = await this.invites.answerInvite(user, inviteId, "accepted");
    return this.companies.getCompany({ companyId, userId: user.id });
  }

  @Post(":inviteId/decline")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: inviteSchema })
  declineInvite(
    @CurrentUser() user: AuthenticatedUser,
    @Param("inviteId", { schema: idSchema }) inviteId: string,
  ): Promise<Invite> {
    return this.invites.answerInvite(user, inviteId, "declined");
  }
}
