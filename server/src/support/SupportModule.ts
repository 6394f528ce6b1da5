import { Module } from "@nestjs/common";
import { AuthModule } from "../auth/AuthModule.js";
import { MailModule } from "../mail/MailModule.js";
import { SupportController } from "./SupportController.js";
import { SupportService } from "./SupportService.js";

@Module({
  imports: [AuthModule, MailModule],
  controllers: [SupportController],
  providers: [SupportService],
  exports: [SupportService],
})
export class SupportModule {}
