import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { MailModule } from "../mail/MailModule.js";
import { AuthController } from "./AuthController.js";
import { AuthGuard } from "./AuthGuard.js";
import { AuthService } from "./AuthService.js";
import { RateLimiter } from "./RateLimiter.js";
import { SessionRepository } from "./SessionRepository.js";
import { SignInCodeRepository } from "./SignInCodeRepository.js";

@Module({
  imports: [MailModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    RateLimiter,
    SessionRepository,
    SignInCodeRepository,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [RateLimiter],
})
export class AuthModule {}
