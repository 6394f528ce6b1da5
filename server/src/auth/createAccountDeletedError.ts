import { HttpStatus } from "@nestjs/common";
import { ApiError } from "../http/ApiError.js";

/** Tells a device to erase the account's data, which it keeps after any other 401. */
export function createAccountDeletedError(): ApiError {
  return new ApiError(HttpStatus.UNAUTHORIZED, "account_deleted", "The token's account was deleted.");
}
