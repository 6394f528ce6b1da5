import { Body, Controller, Delete, Get, Patch } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { type AuthenticatedUser, CurrentUser } from "../auth/authDecorators.js";
import { OK_RESPONSE, type OkResponse, okResponseSchema } from "../http/commonSchemas.js";
import { type AccountExport, accountExportSchema } from "./accountExportSchema.js";
import { type UpdateAccount, updateAccountSchema, type User, userSchema } from "./accountSchemas.js";
import { AccountService } from "./AccountService.js";

@Controller("account")
export class AccountController {
  constructor(private readonly accountService: AccountService) {}

  @Get()
  @ApiOkResponse({ standardSchema: userSchema, description: "The signed-in user." })
  getAccount(@CurrentUser() user: AuthenticatedUser): User {
    return user;
  }

  @Patch()
  @ApiOkResponse({ standardSchema: userSchema, description: "The updated user." })
  updateAccount(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: updateAccountSchema }) body: UpdateAccount,
  ): Promise<User> {
    return this.accountService.updateAccount(user, body);
  }

  @Delete()
  @ApiOkResponse({
    standardSchema: okResponseSchema,
    description: "The account is deleted. A company's only owner is refused with 409 `sole_owner`.",
  })
  async deleteAccount(@CurrentUser() user: AuthenticatedUser): Promise<OkResponse> {
    await this.accountService.deleteAccount(user.id);
    return OK_RESPONSE;
  }

  @Get("export")
  @ApiOkResponse({ standardSchema: accountExportSchema, description: "The user's own data." })
  exportAccount(@CurrentUser() user: AuthenticatedUser): Promise<AccountExport> {
    return this.accountService.exportAccount(user);
  }
}
