import { applyDecorators, createParamDecorator, SetMetadata } from "@nestjs/common";
import { ApiSecurity } from "@nestjs/swagger";
import type { Request } from "express";
import type { User } from "../accounts/accountSchemas.js";

export const IS_PUBLIC_KEY = "isPublic";

export type AuthenticatedUser = User;

export interface AuthenticatedRequest extends Request {
  user: AuthenticatedUser;
  sessionToken: string;
}

/** Opens a route or controller to callers without a session token. */
export function Public(): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(IS_PUBLIC_KEY, true), ApiSecurity({}));
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context): AuthenticatedUser =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
