import { execa } from "execa";
import { SERVER_DIRECTORY } from "./paths";

export type ServerEnvironment = Readonly<Record<string, string>>;

export interface RunningService {
  readonly url: string;
  stop(): Promise<void>;
}

/** Runs a script of server/package.json and resolves to its output. Rejects on a non-zero exit code. */
export async function runServerScript(
  script: string,
  environment: ServerEnvironment = {},
  scriptArguments: readonly string[] = [],
): Promise<string> {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  return (await execa("npm", ["run", "--silent", script, "--", ...scriptArguments], options)).stdout;
}

/** Migrates the database, and loads the seed if its catalogue is empty. */
export async function prepareDatabase(environment: ServerEnvironment): Promise<void> {
  await runServerScript("migrate", environment);
  await runServerScript("catalogue", environment, ["seed"]);
}

/** Starts the built server and resolves once it listens. Its later output goes to this process's. */
export async function startApiServer(
  environment: ServerEnvironment,
): Promise<RunningService & { pid?: number }> {
  const server = execa(
    process.execPath,
    ["--enable-source-maps", "--max-semi-space-size=8", "dist/main.js"],
    {
      cwd: SERVER_DIRECTORY,
      env: { LOG_LEVEL: "warn", ...environment },
      stderr: "inherit",
      buffer: false,
      reject: false,
    },
  );
  const port = await new Promise<string>((resolve, reject) => {
    server.stdout.on("data", (chunk: Buffer) => {
      const listeningPort = /Listening on \S+:(\d+)/.exec(chunk.toString())?.[1];
      if (listeningPort) resolve(listeningPort);
      else process.stdout.write(chunk);
    });
    void server.then(({ exitCode }) => reject(new Error(`The server exited with code ${exitCode}`)));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: server.pid,
    async stop() {
      server.kill();
      await server;
    },
  };
}
