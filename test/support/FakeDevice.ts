import { randomUUID } from "node:crypto";
import type { DeviceAdapters, FileExport, PdfViewerProps, PickedFile } from "../../src/device/adapters";
import { MemoryFileStorage } from "./MemoryFileStorage";
import { MemoryValueStorage } from "./MemoryValueStorage";
import { dropConnection } from "./responses";

type Fetch = (request: Request) => Promise<Response>;

function addListener<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** In-memory device adapters that record what the app did. Has no React Native imports, so it runs in Node. */
export class FakeDevice implements DeviceAdapters {
  apiBaseUrl = "http://rigbook.test";
  /** Answers requests while the device is connected. By default no server exists. */
  handleRequest: Fetch = dropConnection;
  isConnected = true;
  clockSkewMs = 0;
  values = new MemoryValueStorage();
  secretsByKey = new Map<string, string>();
  fileToPick: PickedFile | null = null;
  wakeLockCount = 0;
  readonly requests: Request[] = [];
  readonly sharedFiles: FileExport[] = [];
  readonly openedUrls: string[] = [];
  readonly hapticEffects: string[] = [];
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private readonly foregroundListeners = new Set<() => void>();
  private readonly backButtonListeners = new Set<() => void>();

  readonly fetch: Fetch = async (request) => {
    this.requests.push(request);
    if (!this.isConnected) return dropConnection();
    return this.handleRequest(request);
  };
  files = new MemoryFileStorage(this.fetch);
  readonly getTime = () => Date.now() + this.clockSkewMs;
  readonly createId = () => randomUUID();
  readonly openUrl = async (url: string) => void this.openedUrls.push(url);
  readonly secrets = {
    getSecret: async (key: string) => this.secretsByKey.get(key) ?? null,
    setSecret: async (key: string, value: string) => void this.secretsByKey.set(key, value),
    removeSecret: async (key: string) => void this.secretsByKey.delete(key),
  };
  readonly sharing = {
    shareFile: async (fileExport: FileExport) => void this.sharedFiles.push(fileExport),
    removeCopies: async () => void this.sharedFiles.splice(0),
  };
  readonly filePicker = { pickFile: async () => this.fileToPick };
  readonly haptics = { play: (effect: string) => void this.hapticEffects.push(effect) };
  readonly wakeLock = {
    acquire: () => {
      this.wakeLockCount += 1;
      return () => void (this.wakeLockCount -= 1);
    },
  };
  readonly events = {
    subscribeToNetwork: (listener: (isConnected: boolean) => void) => {
      listener(this.isConnected);
      return addListener(this.networkListeners, listener);
    },
    subscribeToForeground: (listener: () => void) => addListener(this.foregroundListeners, listener),
    subscribeToBackButton: (listener: () => void) => addListener(this.backButtonListeners, listener),
  };
  PdfViewer = (_props: PdfViewerProps) => null;

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
    for (const listener of this.networkListeners) listener(isConnected);
  }

  returnToForeground() {
    for (const listener of this.foregroundListeners) listener();
  }

  pressBackButton() {
    [...this.backButtonListeners].at(-1)?.();
  }

  /** Kills this device's app, and returns the device as the next launch finds it. */
  restart() {
    const device = new FakeDevice();
    device.apiBaseUrl = this.apiBaseUrl;
    device.handleRequest = this.handleRequest;
    device.isConnected = this.isConnected;
    device.clockSkewMs = this.clockSkewMs;
    device.values = this.values.clone();
    device.secretsByKey = new Map(this.secretsByKey);
    device.files = new MemoryFileStorage(device.fetch, new Map(this.files.contentsByName));
    this.values.killAtWriteCount = 0;
    this.setConnected(false);
    return device;
  }
}
