import type { ComponentType } from "react";
import type { Unsubscribe } from "../domain/state/ObservableState";

/** String values by key. `setValues` is not atomic on iOS. */
export interface ValueStorage {
  getKeys(): Promise<readonly string[]>;
  /** Resolves to one value per key, in the order of `keys`; null where the key is absent. */
  getValues(keys: readonly string[]): Promise<readonly (string | null)[]>;
  setValues(entries: readonly (readonly [key: string, value: string])[]): Promise<void>;
  removeValues(keys: readonly string[]): Promise<void>;
}

/** Keys may contain only letters, digits, ".", "-" and "_". */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

export interface StoredFile {
  readonly name: string;
  readonly byteCount: number;
}

export interface FileDownload {
  readonly url: string;
  readonly name: string;
  /** The download fails when the response has another size, as a captive portal's page has. */
  readonly expectedByteCount?: number;
  readonly signal: AbortSignal;
  readonly onProgress?: (writtenByteCount: number) => void;
}

/** One flat directory of media files. Store names, never URIs: the directory moves when iOS updates the app. */
export interface FileStorage {
  listFiles(): Promise<readonly StoredFile[]>;
  /** The file exists under `name` only once it is complete. */
  downloadFile(download: FileDownload): Promise<StoredFile>;
  removeFile(name: string): Promise<void>;
  getFileUri(name: string): string;
  getAvailableByteCount(): Promise<number>;
}

export interface TextExport {
  readonly format: "csv" | "json";
  /** Without an extension. */
  readonly baseName: string;
  readonly text: string;
}

export interface PdfExport {
  readonly format: "pdf";
  /** Without an extension. */
  readonly baseName: string;
  readonly html: string;
}

export type FileExport = TextExport | PdfExport;

export interface FileSharing {
  /** Writes the file and opens the share sheet. */
  shareFile(fileExport: FileExport): Promise<void>;
  /** Deletes the app's own copies of the files that were shared or picked. */
  removeCopies(): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>;
}

export interface Haptics {
  play(effect: "selection" | "success" | "error"): void;
}

export interface SystemEvents {
  /** Reports the current state soon after subscribing, then every change of network. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: () => void): Unsubscribe;
  /** While subscribed, Android's back button calls `listener` and does nothing else. */
  subscribeToBackButton(listener: () => void): Unsubscribe;
}

export interface ScreenWakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface PdfViewerProps {
  /** A local file's URI. */
  readonly uri: string;
  /** The viewer jumps to the 1-based `page` whenever it receives a new object. */
  readonly pageRequest: { readonly page: number } | null;
  readonly onLoad: (pageCount: number) => void;
  readonly onPageChange: (page: number) => void;
  readonly onError: () => void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface DeviceAdapters {
  readonly apiBaseUrl: string;
  readonly fetch: (request: Request) => Promise<Response>;
  /** The device's clock, in epoch milliseconds. */
  readonly getTime: () => number;
  /** A random UUID. */
  readonly createId: () => string;
  readonly openUrl: (url: string) => Promise<void>;
  readonly values: ValueStorage;
  readonly secrets: SecretStorage;
  readonly files: FileStorage;
  readonly sharing: FileSharing;
  readonly filePicker: FilePicker;
  readonly haptics: Haptics;
  readonly events: SystemEvents;
  readonly wakeLock: ScreenWakeLock;
  readonly PdfViewer: ComponentType<PdfViewerProps>;
}
