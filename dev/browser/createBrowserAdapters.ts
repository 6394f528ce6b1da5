import type { DeviceAdapters } from "../../src/device/adapters";
import { browserEvents } from "./browserEvents";
import { browserFilePicker, browserSharing } from "./browserFileExchange";
import { createBrowserFiles } from "./browserFiles";
import { BrowserPdfViewer } from "./BrowserPdfViewer";
import { browserSecrets, browserValues } from "./browserStorage";

/** Stand-ins for the phone's adapters. The preview server proxies /api, so the server needs no CORS. */
export async function createBrowserAdapters(): Promise<DeviceAdapters> {
  return {
    apiBaseUrl: `${location.origin}/api`,
    fetch: (request) => fetch(request),
    getTime: () => Date.now(),
    createId: () => crypto.randomUUID(),
    openUrl: async (url) => void open(url, "_blank", "noopener"),
    values: browserValues,
    secrets: browserSecrets,
    files: await createBrowserFiles(),
    sharing: browserSharing,
    filePicker: browserFilePicker,
    haptics: { play: () => undefined },
    events: browserEvents,
    wakeLock: { acquire: () => () => undefined },
    PdfViewer: BrowserPdfViewer,
  };
}
