import type { HttpStatus } from "@nestjs/common";

/** A refusal that reaches the client as `{ code, message, details }` with the given status. */
export class ApiError extends Error {
  constructor(
    readonly status: HttpStatus,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }
}
