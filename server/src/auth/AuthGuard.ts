import { type CanActivate, type ExecutionContext, Injectable, UnauthorizedException } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { serializeUser } from "../accounts/accountSchemas.js";
import { type AuthenticatedRequest, IS_PUBLIC_KEY } from "./authDecorators.js";
import { createAccountDeletedError } from "./createAccountDeletedError.js";
import { SessionRepository } from "./SessionRepository.js";

const BEARER_PATTERN = /^Bearer (\S+)$/i;

/** Requires a session token on every route that is not marked `@Public()`. */
@Injectable()
export class AuthGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionRepository: SessionRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride(IS_PUBLIC_KEY, [context.getHandler(), context.getClass()]))
      return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const user = token && (await this.sessionRepository.authenticateToken(token));
    if (token && !user && (await this.sessionRepository.isTokenOfDeletedAccount(token))) {
      throw createAccountDeletedError();
    }
    if (!user) throw new UnauthorizedException("The bearer token is missing, revoked or expired.");
    request.user = serializeUser(user);
    request.sessionToken = token;
    return true;
  }
}
