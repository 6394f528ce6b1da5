import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import { nativeFilePicker, nativeSharing } from "../../../src/device/native/nativeFileExchange";
import { createSafeFileName } from "../../../src/domain/export/fileName";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function createCachedFile(filePath, text) {
  const file = new File(Paths.cache, filePath);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function shareFile(fileExport) {
  await nativeSharing.shareFile({ baseName: "Patch", text: "", html: "<p>Patch</p>", ...fileExport });
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  return { uri, file: new File(uri), options };
}

function pickStockFile() {
  const { uri } = createCachedFile("DocumentPicker/1.csv", "a,b");
  const assets = [{ uri, name: "Stock list.csv", lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return nativeFilePicker.pickFile(["text/csv"]);
}

jest
  .mocked(printToFileAsync)
  .mockImplementation(async () => ({ uri: createCachedFile("Print/1.pdf", "%PDF").uri, numberOfPages: 1 }));

test.each([
  ["csv", "text/csv"],
  ["json", "application/json"],
  ["pdf", "application/pdf"],
])("a %s file is shared as %s", async (format, mimeType) => {
  expect((await shareFile({ format })).options.mimeType).toBe(mimeType);
});

test("a second export of the same name replaces the first", async () => {
  await shareFile({ format: "csv", text: "first export" });
  const { file } = await shareFile({ format: "csv", text: "second" });
  expect(await file.text()).toBe("second");
});

test("a PDF is shared under the export's name", async () => {
  const { file } = await shareFile({ format: "pdf", baseName: "Bühne 2 – Süd" });
  expect([file.name, await file.text()]).toEqual(["Bühne 2 – Süd.pdf", "%PDF"]);
});

test("any name gives a URI that java.net.URI accepts", async () => {
  const printableAscii = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)).join("");
  const name = `a${printableAscii.replace(/[a-z0-9]/gi, "")}é舞台💡`;
  const { uri } = await shareFile({ format: "csv", baseName: createSafeFileName(name) });
  expect(uri).toMatch(/^file:\/\/\/([\w\-.!~*'():@&=+$,;/]|%[0-9A-F]{2})+$/);
});

test("a PDF is printed on upright A4", async () => {
  await shareFile({ format: "pdf" });
  expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
});

test("a PDF ignores Android's font size setting", async () => {
  await shareFile({ format: "pdf" });
  expect(jest.mocked(printToFileAsync).mock.lastCall[0].textZoom).toBe(100);
});

test("the iPad popover's anchor lies within the current window", async () => {
  const window = { width: 320, height: 820, scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: { ...window, width: 1180 } });
  const { anchor } = (await shareFile({ format: "csv" })).options;
  expect(anchor.x + anchor.width).toBeLessThanOrEqual(320);
});

test("a picked file has the name that the user saw, its size and its bytes", async () => {
  const { name, byteCount, readBytes } = await pickStockFile();
  expect([name, byteCount, [...(await readBytes())]]).toEqual(["Stock list.csv", 3, [97, 44, 98]]);
});

test("a cancelled picker resolves to null", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await nativeFilePicker.pickFile(["text/csv"])).toBeNull();
});

test("removeCopies deletes the exported and the picked files", async () => {
  const { file } = await shareFile({ format: "csv" });
  await pickStockFile();
  await nativeSharing.removeCopies();
  expect([file.exists, new File(Paths.cache, "DocumentPicker/1.csv").exists]).toEqual([false, false]);
});
