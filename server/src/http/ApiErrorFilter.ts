import { STATUS_CODES } from "node:http";
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException, HttpStatus } from "@nestjs/common";
import type { Response } from "express";
import { formatMegabytes, MAX_JSON_BODY_BYTES } from "../config/limits.js";
import { findPostgresError, isDatabaseUnavailable } from "../database/databaseErrors.js";
import { ApiError } from "./ApiError.js";
import type { ErrorResponse } from "./commonSchemas.js";

/** SQLSTATE values that PostgreSQL raises for U+0000 in text and in jsonb. */
const NUL_CHARACTER_SQLSTATES = new Set(["22021", "22P05"]);

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = convertToApiError(exception);
    // The request logger reports `err` on the request's line.
    if (status >= HttpStatus.INTERNAL_SERVER_ERROR && exception instanceof Error) response.err = exception;
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const body: ErrorResponse = { code, message, details };
    response.status(status).type("json").set("Cache-Control", "no-store").json(body);
  }
}

function convertToApiError(exception: unknown): ApiError {
  if (exception instanceof ApiError) return exception;
  if (exception instanceof HttpException) return convertHttpException(exception);
  if (isDatabaseUnavailable(exception)) {
    return new ApiError(
      HttpStatus.SERVICE_UNAVAILABLE,
      "database_unavailable",
      "The database is unavailable.",
    );
  }
  if (NUL_CHARACTER_SQLSTATES.has(findPostgresError(exception)?.code ?? "")) {
    return new ApiError(HttpStatus.BAD_REQUEST, "validation_failed", "Text must not contain U+0000.");
  }
  return new ApiError(HttpStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed unexpectedly.");
}

/** Converts the exceptions of Nest, Express and their middleware. The code is the status text. */
function convertHttpException(exception: HttpException): ApiError {
  const status: HttpStatus = exception.getStatus();
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    // The body parser's error carries the limit of the parser that refused the body.
    const { limit = MAX_JSON_BODY_BYTES } = (exception.cause ?? {}) as { limit?: number };
    const message = `The request body exceeds the limit of ${formatMegabytes(limit)}.`;
    return new ApiError(status, "payload_too_large", message, { limitBytes: limit });
  }
  const code = (STATUS_CODES[status] ?? "Error").toLowerCase().replaceAll(" ", "_");
  return new ApiError(status, code, exception.message);
}
