import { Body, Controller, Post } from "@nestjs/common";
import { ApiCreatedResponse } from "@nestjs/swagger";
import { type AuthenticatedUser, CurrentUser } from "../auth/authDecorators.js";
import { type CreateTicket, createTicketSchema, type Ticket, ticketSchema } from "./supportSchemas.js";
import { SupportService } from "./SupportService.js";

@Controller("support")
export class SupportController {
  constructor(private readonly supportService: SupportService) {}

  @Post()
  @ApiCreatedResponse({
    standardSchema: ticketSchema,
    description: "The ticket is stored and its mail is queued.",
  })
  createTicket(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: createTicketSchema }) body: CreateTicket,
  ): Promise<Ticket> {
    return this.supportService.createTicket(user, body);
  }
}
