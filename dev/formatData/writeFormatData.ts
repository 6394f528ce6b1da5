// Writes a device state and the database that it synced with, as test data for later versions.
import { existsSync } from "node:fs";
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";
import { readIssuedToken } from "../../src/app/account/sessionStorage";
import { SAMPLE_MEDIA_DIRECTORY } from "../demo/attachSampleMedia";
import { runServerScript, type ServerEnvironment, startApiServer } from "../stack/apiServer";
import { createTemporaryDatabase, dropDatabase } from "../stack/database";
import { startInbox } from "../stack/inbox";
import { SERVER_DIRECTORY } from "../stack/paths";
import { dumpDatabase } from "./dumpDatabase";
import { populateDevice, type RunningApp } from "./populateDevice";

const FIXTURE_NAMES = ["MAC Aura", "MAC 101", "Sharpy", "ColorSource PAR"];

async function prepareCatalogue(environment: ServerEnvironment, scratchDirectory: string): Promise<void> {
  const seed = gunzipSync(await readFile(path.join(SERVER_DIRECTORY, "data/catalogue-seed.ndjson.gz")));
  const lines = seed.toString().split("\n");
  const selectedLines = lines.filter((line) => line && FIXTURE_NAMES.includes(JSON.parse(line).name));
  const seedPath = path.join(scratchDirectory, "seed.ndjson.gz");
  await writeFile(seedPath, gzipSync(selectedLines.join("\n")));
  await runServerScript("migrate", environment);
  for (const commandArguments of [
    ["seed", seedPath],
    ["attach-media", "ETC ColorSource PAR", path.join(SAMPLE_MEDIA_DIRECTORY, "sample-side.jpg")],
    ["unpublish", "Martin MAC 101"],
  ]) {
    await runServerScript("catalogue", environment, commandArguments);
  }
}

async function runApp(environment: ServerEnvironment): Promise<RunningApp> {
  const inbox = await startInbox();
  const api = await startApiServer({
    ...environment,
    SMTP_URL: inbox.smtpUrl,
    PORT: "0",
    LOG_LEVEL: "silent",
  });
  try {
    return await populateDevice({ apiUrl: api.url, inboxUrl: inbox.url }, inbox.stop);
  } finally {
    await api.stop();
  }
}

function serializeDevice({ device }: RunningApp): string {
  const files = [...device.files.contentsByName].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString("base64"),
  ]);
  const state = {
    values: Object.fromEntries(device.values.entries),
    secrets: Object.fromEntries(device.secretsByKey),
    files: Object.fromEntries(files),
  };
  return `${JSON.stringify(state, null, 2)}\n`;
}

async function writeFormatData(version: string): Promise<void> {
  if (!/^\d+$/.test(version)) throw new Error("Usage: npm run generate:format-data -- <version>");
  const deviceDirectory = path.join(SERVER_DIRECTORY, `../test/data/format-${version}`);
  const databaseDirectory = path.join(SERVER_DIRECTORY, `test/files/format-${version}`);
  if (existsSync(deviceDirectory)) throw new Error(`Version ${version} exists, and is never written again`);
  for (const directory of [deviceDirectory, databaseDirectory]) await mkdir(directory, { recursive: true });

  await runServerScript("build");
  const databaseUrl = await createTemporaryDatabase();
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), "rigbook-format-"));
  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: path.join(scratchDirectory, "media") };
  try {
    await prepareCatalogue(environment, scratchDirectory);
    const app = await runApp(environment);
    await writeFile(path.join(deviceDirectory, "device.json"), serializeDevice(app));
    await writeFile(path.join(databaseDirectory, "database.sql"), await dumpDatabase(databaseUrl));
    await writeFile(
      path.join(databaseDirectory, "ownerToken.txt"),
      (await readIssuedToken(app.device.secrets))!.token,
    );
    await cp(environment.MEDIA_DIRECTORY, path.join(databaseDirectory, "media"), { recursive: true });
  } finally {
    await dropDatabase(databaseUrl);
    await rm(scratchDirectory, { recursive: true });
  }
}

writeFormatData(process.argv[2] ?? "").catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
