import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Req } from "@nestjs/common";
import { ApiOkResponse } from "@nestjs/swagger";
import { OK_RESPONSE, type OkResponse, okResponseSchema } from "../http/commonSchemas.js";
import { type AuthenticatedRequest, Public } from "./authDecorators.js";
import {
  type CodeRequest,
  codeRequestSchema,
  type SignInRequest,
  signInRequestSchema,
  type SignInResponse,
  signInResponseSchema,
} from "./authSchemas.js";
import { AuthService } from "./AuthService.js";

@Controller("auth")
export class AuthController {
  constructor(private readonly authService: AuthService) {}

  @Public()
  @Post("code")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    standardSchema: okResponseSchema,
    description: "A six-digit code is queued for delivery.",
  })
  async sendCode(
    @Body({ schema: codeRequestSchema }) body: CodeRequest,
    @Ip() clientIp: string,
  ): Promise<OkResponse> {
    await this.authService.sendCode(body.email, clientIp);
    return OK_RESPONSE;
  }

  @Public()
  @Post("signin")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({
    standardSchema: signInResponseSchema,
    description: "The first sign-in creates the account.",
  })
  signIn(
    @Body({ schema: signInRequestSchema }) body: SignInRequest,
    @Ip() clientIp: string,
  ): Promise<SignInResponse> {
    return this.authService.signIn(body, clientIp);
  }

  @Post("signout")
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: okResponseSchema, description: "The request's token is revoked." })
  async signOut(@Req() request: AuthenticatedRequest): Promise<OkResponse> {
    await this.authService.signOut(request.sessionToken);
    return OK_RESPONSE;
  }
}
