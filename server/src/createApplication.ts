import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import type { NextFunction, Request, Response } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { AppModule } from "./AppModule.js";
import { MAX_IMPORT_BODY_BYTES, MAX_IMPORT_FILE_BYTES, MAX_JSON_BODY_BYTES } from "./config/limits.js";
import type { ServerConfig } from "./config/ServerConfig.js";
import { ApiErrorFilter } from "./http/ApiErrorFilter.js";
import { createValidationPipe } from "./http/createValidationPipe.js";
import { createNestLogger, createRequestLogger } from "./http/logging.js";
import { isStockFileUpload, isStockImportConfirmation } from "./stockImport/requestMatchers.js";

/** The API serves no pages, so its content security policy allows nothing. */
const SECURITY_HEADERS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: "'none'" } },
};

/** Builds the application with its middleware. The caller starts it with `listen`. */
export async function createApplication(
  config: ServerConfig,
  logger: Logger,
): Promise<NestExpressApplication> {
  const application = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(config), {
    logger: createNestLogger(logger),
    bodyParser: false,
    abortOnError: false,
  });
  application.set("trust proxy", config.trustedProxyCount);
  // Routes that can be cached set their own ETag and Cache-Control.
  application.set("etag", false);
  application.use(createRequestLogger(logger), setDefaultHeaders, helmet(SECURITY_HEADERS), compression());
  application.useBodyParser("raw", { type: isStockFileUpload, limit: MAX_IMPORT_FILE_BYTES });
  application.useBodyParser("json", { type: isStockImportConfirmation, limit: MAX_IMPORT_BODY_BYTES });
  application.useBodyParser("json", { limit: MAX_JSON_BODY_BYTES });
  application.useGlobalPipes(createValidationPipe());
  application.useGlobalFilters(new ApiErrorFilter());
  return application;
}

function setDefaultHeaders(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader("X-Server-Time", Date.now());
  response.setHeader("Cache-Control", "no-store");
  next();
}
