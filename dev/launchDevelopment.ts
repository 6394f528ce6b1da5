import getPort from "get-port";
import { existsSync } from "node:fs";
import path from "node:path";
import { attachSampleMedia } from "./demo/attachSampleMedia";
import { createDemoCompany, DEMO_EMAILS } from "./demo/createDemoCompany";
import { prepareDatabase, runServerScript, startApiServer, type RunningService } from "./stack/apiServer";
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL, getDatabaseUrl } from "./stack/database";
import { startInbox } from "./stack/inbox";
import { getLanHost, startMetro } from "./stack/metro";
import { SERVER_DIRECTORY } from "./stack/paths";
import { startPreviewServer } from "./stack/previewServer";

const runningServices: RunningService[] = [];

async function trackService<T extends RunningService>(start: Promise<T>): Promise<T> {
  const service = await start;
  runningServices.push(service);
  return service;
}

async function stopServices(exitCode: number): Promise<never> {
  await Promise.allSettled(runningServices.map((service) => service.stop()));
  process.exit(exitCode);
}

async function checkPrerequisites(databaseUrl: string): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to its address, such as ${DEFAULT_DATABASE_URL}`,
    );
  });
}

async function launchDevelopment(): Promise<void> {
  const databaseUrl = getDatabaseUrl();
  await checkPrerequisites(databaseUrl);

  console.log("Building the server and preparing the database…");
  const inbox = await trackService(startInbox({ smtp: 1025, web: 1080 }));
  const environment = { DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl };
  await Promise.all([runServerScript("build"), prepareDatabase(environment)]);

  const apiPort = process.env.PORT ?? String(await getPort({ port: 3000 }));
  const api = await trackService(startApiServer({ ...environment, HOST: "0.0.0.0", PORT: apiPort }));
  await createDemoCompany({ apiUrl: api.url, inboxUrl: inbox.url });
  const lanHost = getLanHost();
  const getLanUrl = (url: string): string => `http://${lanHost}:${new URL(url).port}`;
  const [metro] = await Promise.all([
    trackService(startMetro(lanHost, getLanUrl(api.url))),
    attachSampleMedia(environment),
  ]);
  const preview = await trackService(
    startPreviewServer({ apiUrl: api.url, metroUrl: metro.url, preferredPort: 8080 }),
  );

  console.log(`
Rigbook is running. Press Ctrl+C to stop.

  Preview  ${preview.url}
  Phone    ${getLanUrl(metro.url)} (open it in a development build)
  Server   ${getLanUrl(api.url)}
  Inbox    ${inbox.url} (sign-in codes and invitations)
  Sign in  ${DEMO_EMAILS.owner} or ${DEMO_EMAILS.member} (the demo company's owner and member)
`);
}

for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => void stopServices(0));

launchDevelopment().catch((error: Error) => {
  console.error(error.message);
  return stopServices(1);
});
