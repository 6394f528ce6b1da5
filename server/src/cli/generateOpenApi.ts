import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { NestFactory } from "@nestjs/core";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";
import { AppModule } from "../AppModule.js";
import { ServerConfig } from "../config/ServerConfig.js";
import { errorResponseSchema } from "../http/commonSchemas.js";

const OUTPUT_PATH = resolve(import.meta.dirname, "../../openapi.json");

// Preview mode instantiates no provider, so no database is needed.
const application = await NestFactory.create(AppModule.forRoot(new ServerConfig({})), {
  preview: true,
  logger: ["error"],
});
const description = new DocumentBuilder()
  .setTitle("Rigbook API")
  .setVersion("1.0.0")
  .addBearerAuth({ type: "http", scheme: "bearer", bearerFormat: "opaque" })
  .addSecurityRequirements("bearer")
  .addGlobalResponse({ status: "default", description: "Error", standardSchema: errorResponseSchema })
  .build();
const document = SwaggerModule.createDocument(application, description);
await writeFile(OUTPUT_PATH, `${JSON.stringify(document, null, 2)}\n`);
