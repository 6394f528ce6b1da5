import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { runServerScript, startApiServer } from "./apiServer";
import { createTemporaryDatabase, dropDatabase } from "./database";
import { startInbox } from "./inbox";
import { startPreviewServer } from "./previewServer";

export interface TemporaryStack {
  readonly apiUrl: string;
  readonly apiPid?: number;
  readonly previewUrl: string;
  readonly inboxUrl: string;
  readonly databaseUrl: string;
  /** Runs `npm run catalogue` against this stack and resolves to its output. */
  runBackOffice(commandArguments: readonly string[]): Promise<string>;
  stop(): Promise<void>;
}

/** Starts the built server, an inbox and the preview on a copy of the database at `templateUrl`. */
export async function startTemporaryStack(templateUrl: string): Promise<TemporaryStack> {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "rigbook-media-"));
  const inbox = await startInbox();
  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, SMTP_URL: inbox.smtpUrl };
  const api = await startApiServer({ ...environment, HOST: "127.0.0.1", PORT: "0" });
  const preview = await startPreviewServer({ apiUrl: api.url });
  return {
    apiUrl: api.url,
    apiPid: api.pid,
    previewUrl: preview.url,
    inboxUrl: inbox.url,
    databaseUrl,
    runBackOffice: (commandArguments) => runServerScript("catalogue", environment, commandArguments),
    async stop() {
      for (const service of [preview, api, inbox]) await service.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
