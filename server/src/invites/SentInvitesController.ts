import { Body, Delete, Get, Param, Post } from "@nestjs/common";
import { ApiCreatedResponse, ApiOkResponse } from "@nestjs/swagger";
import type { CompanyActor } from "../companies/CompanyAccess.js";
import { Actor, CompanyScopedController, OwnersOnly } from "../companies/CompanyGuard.js";
import { idSchema } from "../http/commonSchemas.js";
import {
  type CreateInvite,
  createInviteSchema,
  type Invite,
  type InviteList,
  inviteListSchema,
  inviteSchema,
} from "./inviteSchemas.js";
import { InvitesService } from "./InvitesService.js";

@CompanyScopedController("invites")
export class SentInvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get()
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: inviteListSchema })
  async listInvites(@Actor() actor: CompanyActor): Promise<InviteList> {
    return { invites: await this.invites.listSentInvites(actor.companyId) };
  }

  @Post()
  @OwnersOnly()
  @ApiCreatedResponse({ standardSchema: inviteSchema })
  createInvite(
    @Actor() actor: CompanyActor,
    @Body({ schema: createInviteSchema }) body: CreateInvite,
  ): Promise<Invite> {
    return this.invites.createInvite(actor, body);
  }

  @Delete(":inviteId")
  @OwnersOnly()
  @ApiOkResponse({ standardSchema: inviteSchema })
  revokeInvite(
    @Actor() actor: CompanyActor,
    @Param("inviteId", { schema: idSchema }) inviteId: string,
  ): Promise<Invite> {
    return this.invites.revokeInvite(actor, inviteId);
  }
}
