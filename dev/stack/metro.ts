import { execa } from "execa";
import getPort from "get-port";
import { networkInterfaces } from "node:os";
import { setTimeout as sleep } from "node:timers/promises";
import type { RunningService } from "./apiServer";
import { PROJECT_DIRECTORY } from "./paths";
import { EXPO_ENVIRONMENT } from "./previewServer";

const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|vbox|vmnet|virbr|utun|tun|tailscale)/i;

/** The address at which a phone on the same network reaches this computer. */
export function getLanHost(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE_PATTERN.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? "127.0.0.1";
}

async function isListening(url: string): Promise<boolean> {
  return (await fetch(`${url}/status`).catch(() => null)) !== null;
}

/** Starts Metro for the phone's entry and the preview's, and resolves once it listens. */
export async function startMetro(lanHost: string, phoneApiUrl: string): Promise<RunningService> {
  const port = await getPort({ port: 8081 });
  const metro = execa({
    cwd: PROJECT_DIRECTORY,
    preferLocal: true,
    env: {
      ...EXPO_ENVIRONMENT,
      APP_VARIANT: "development",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_URL: phoneApiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
    },
    stdio: ["ignore", "inherit", "inherit"],
    reject: false,
  })`expo start --dev-client --port ${port}`;

  const url = `http://127.0.0.1:${port}`;
  while (!(await isListening(url))) {
    if (metro.exitCode !== null) throw new Error(`Metro exited with code ${metro.exitCode}`);
    await sleep(250);
  }
  return {
    url,
    async stop() {
      metro.kill();
      await metro;
    },
  };
}
