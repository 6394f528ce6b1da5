import "../../support/nativeModules";
import { Directory, File, Paths } from "expo-file-system";
import { NativeModules } from "react-native";
import { nativeFiles } from "../../../src/device/native/nativeFiles";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

const URL = "https://api.example.com/media/manual.pdf";
/** What jest-expo's file system writes for a download of `URL`. */
const CONTENT = `mock:${URL}`;
const downloadDirectory = new Directory(Paths.cache, "downloads");

function downloadManual(options = {}) {
  return nativeFiles.downloadFile({
    url: URL,
    name: "manual.pdf",
    signal: new AbortController().signal,
    ...options,
  });
}

/** As on Android, where the bytes received before a failure stay in the destination. */
function interruptNextDownload() {
  jest.spyOn(File, "downloadFileAsync").mockImplementationOnce(async (_url, destination: File) => {
    destination.write("%PDF");
    throw new Error("Connection reset");
  });
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test("the first download of a process deletes what the previous process left", async () => {
  new File(downloadDirectory, "partial").create({ intermediates: true });
  await downloadManual();
  expect(downloadDirectory.list()).toEqual([]);
});

test("a fresh install lists no files", async () => {
  expect(await nativeFiles.listFiles()).toEqual([]);
});

test("a downloaded file is listed with its size", async () => {
  await downloadManual({ expectedByteCount: CONTENT.length });
  expect(await nativeFiles.listFiles()).toEqual([{ name: "manual.pdf", byteCount: CONTENT.length }]);
});

test("a downloaded file is read at its URI", async () => {
  await downloadManual();
  expect(await new File(nativeFiles.getFileUri("manual.pdf")).text()).toBe(CONTENT);
});

test("a download reports its progress in bytes", async () => {
  const onProgress = jest.fn();
  await downloadManual({ onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(CONTENT.length);
});

test("a download of another size than expected is not kept", async () => {
  await expect(downloadManual({ expectedByteCount: 1 })).rejects.toThrow("expected 1");
  expect(await nativeFiles.listFiles()).toEqual([]);
});

test("an interrupted download leaves no file", async () => {
  interruptNextDownload();
  await expect(downloadManual()).rejects.toThrow("Connection reset");
  expect([...(await nativeFiles.listFiles()), ...downloadDirectory.list()]).toEqual([]);
});

test("an aborted download rejects", async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(downloadManual({ signal: controller.signal })).rejects.toMatchObject({ name: "AbortError" });
});

test("a removed file is no longer listed", async () => {
  await downloadManual();
  await nativeFiles.removeFile("manual.pdf");
  expect(await nativeFiles.listFiles()).toEqual([]);
});

test("removing an absent file succeeds", async () => {
  await expect(nativeFiles.removeFile("absent.pdf")).resolves.toBeUndefined();
});

test("the media directory is excluded from iCloud backups", async () => {
  await downloadManual();
  expect(NativeModules.ReactNativeBlobUtil.excludeFromBackupKey).toHaveBeenLastCalledWith(
    new Directory(Paths.document, "media").uri,
  );
});
