import {
  applyDecorators,
  type CanActivate,
  Controller,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
  UseGuards,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiParam } from "@nestjs/swagger";
import type { AuthenticatedRequest } from "../auth/authDecorators.js";
import { idSchema } from "../http/commonSchemas.js";
import { CompanyAccess, type CompanyActor, createNotAMemberError } from "./CompanyAccess.js";

type CompanyRequest = AuthenticatedRequest & { actor: CompanyActor };

/** Restricts a route of a `CompanyScopedController` to the company's owners. */
export const OwnersOnly = Reflector.createDecorator<void, true>({ transform: () => true });

/** Injects the `CompanyActor` that `CompanyGuard` admitted. */
export const Actor = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => context.switchToHttp().getRequest<CompanyRequest>().actor,
);

@Injectable()
class CompanyGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly access: CompanyAccess,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<CompanyRequest>();
    const companyId = idSchema.safeParse(request.params.companyId).data;
    if (!companyId) throw createNotAMemberError();
    const requiredRole = this.reflector.get(OwnersOnly, context.getHandler()) ? "owner" : "member";
    request.actor = { companyId, userId: request.user.id, requiredRole };
    await this.access.assertRole(request.actor);
    return true;
  }
}

/** Declares a controller under `/companies/{companyId}` whose routes admit only that company's members. */
export function CompanyScopedController(path = ""): ClassDecorator {
  return applyDecorators(
    Controller(`companies/:companyId/${path}`),
    UseGuards(CompanyGuard),
    ApiParam({ name: "companyId", schema: { type: "string", format: "uuid" } }),
  );
}
