import { readFileSync } from "node:fs";
import path from "node:path";
import { FakeDevice } from "./FakeDevice";
import { MemoryValueStorage } from "./MemoryValueStorage";

type DeviceState = Record<"values" | "secrets" | "files", Record<string, string>>;

/** Returns an offline device that holds what the app stored in format `version`. */
export function createFrozenDevice(version: number) {
  const statePath = path.join(__dirname, `../data/format-${version}/device.json`);
  const { values, secrets, files }: DeviceState = JSON.parse(readFileSync(statePath, "utf8"));
  const device = new FakeDevice();
  device.isConnected = false;
  device.values = new MemoryValueStorage(Object.entries(values));
  device.secretsByKey = new Map(Object.entries(secrets));
  for (const [name, base64] of Object.entries(files))
    device.files.contentsByName.set(name, Buffer.from(base64, "base64"));
  return device;
}
