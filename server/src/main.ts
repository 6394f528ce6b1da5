import { runCommand } from "./cli/runCommand.js";
import { ServerConfig } from "./config/ServerConfig.js";
import { createApplication } from "./createApplication.js";
import { createLogger } from "./http/logging.js";

await runCommand(async () => {
  const config = new ServerConfig(process.env);
  const logger = createLogger(config.logLevel);
  const application = await createApplication(config, logger);
  application.enableShutdownHooks(["SIGTERM", "SIGINT"], { useProcessExit: true });
  await application.listen(config.port, config.host);
  const url = await application.getUrl();
  // The address is logged at every LOG_LEVEL: with PORT=0 nothing else reveals it.
  logger.child({}, { level: "info" }).info({ url }, `Listening on ${url}`);
});
