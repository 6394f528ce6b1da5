import { randomUUID } from "expo-crypto";
import { Linking } from "react-native";
import type { DeviceAdapters } from "../adapters";
import { createNativeEvents } from "./nativeEvents";
import { nativeFilePicker, nativeSharing } from "./nativeFileExchange";
import { nativeFiles } from "./nativeFiles";
import { nativeHaptics, nativeWakeLock } from "./nativeHardware";
import { NativePdfViewer } from "./NativePdfViewer";
import { nativeSecrets, nativeValues } from "./nativeStorage";

export function createNativeAdapters(apiBaseUrl: string): DeviceAdapters {
  return {
    apiBaseUrl,
    fetch: (request) => fetch(request),
    getTime: () => Date.now(),
    createId: () => randomUUID(),
    openUrl: (url) => Linking.openURL(url),
    values: nativeValues,
    secrets: nativeSecrets,
    files: nativeFiles,
    sharing: nativeSharing,
    filePicker: nativeFilePicker,
    haptics: nativeHaptics,
    events: createNativeEvents(),
    wakeLock: nativeWakeLock,
    PdfViewer: NativePdfViewer,
  };
}
