import type { LoggerService } from "@nestjs/common";
import type { Request, RequestHandler, Response } from "express";
import { type DestinationStream, type Logger, pino } from "pino";
import { pinoHttp } from "pino-http";
import { unwrapQueryError } from "../database/databaseErrors.js";
import { getErrorMessage } from "../getErrorMessage.js";

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs one line per request, without headers, query parameters or bodies: they hold tokens and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? "error" : "info"),
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.originalUrl.split("?")[0] }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}

/** Sends the output of Nest's `Logger` to pino. Nest's route listing at start-up is logged at debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    // Without an explicit message, pino would copy the error's own, which can hold query parameters.
    error: (message: unknown) =>
      logger.error(message instanceof Error ? { err: message } : {}, getErrorMessage(message)),
  };
}

/** Keeps an error's stack and code. Its other properties can hold row values. */
function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return { message: cause.message, code: (cause as NodeJS.ErrnoException).code, stack: cause.stack };
}
