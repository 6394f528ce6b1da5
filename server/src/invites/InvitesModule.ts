import { Module } from "@nestjs/common";
import { CompaniesModule } from "../companies/CompaniesModule.js";
import { MailModule } from "../mail/MailModule.js";
import { InvitesService } from "./InvitesService.js";
import { ReceivedInvitesController } from "./ReceivedInvitesController.js";
import { SentInvitesController } from "./SentInvitesController.js";

@Module({
  imports: [CompaniesModule, MailModule],
  controllers: [ReceivedInvitesController, SentInvitesController],
  providers: [InvitesService],
})
export class InvitesModule {}
