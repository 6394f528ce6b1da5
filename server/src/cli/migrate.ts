import { ServerConfig } from "../config/ServerConfig.js";
import { migrateDatabase } from "../database/migrateDatabase.js";
import { runCommand } from "./runCommand.js";

await runCommand(async () => {
  await migrateDatabase(new ServerConfig(process.env).databaseUrl);
  console.log("The database is up to date.");
});
