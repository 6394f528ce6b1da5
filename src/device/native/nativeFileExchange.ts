import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import type { FilePicker, FileSharing, PdfExport } from "../adapters";

const FILE_TYPES = {
  csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
  json: { mimeType: "application/json", UTI: "public.json" },
  pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
} as const;

const A4_POINTS = { width: 595, height: 842 };
/** iOS takes margins from this option; Android takes them from the page's `@page` rule. */
const MARGIN_POINTS = { top: 40, right: 34, bottom: 40, left: 34 };
/** Without it, Android scales the printed text by the device's font size setting. */
const TEXT_ZOOM_PERCENT = 100;

/** Another app may read a file long after the share sheet has closed, so sharing does not delete it. */
const exportDirectory = new Directory(Paths.cache, "exports");
/** Where expo-document-picker puts its copies on both platforms. */
const pickedFileDirectory = new Directory(Paths.cache, "DocumentPicker");

async function printPdf({ html }: PdfExport, destination: File): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_POINTS,
    margins: MARGIN_POINTS,
    textZoom: TEXT_ZOOM_PERCENT,
  });
  await new File(uri).move(destination, { overwrite: true });
}

export const nativeSharing: FileSharing = {
  async shareFile(fileExport) {
    exportDirectory.create({ idempotent: true });
    const file = new File(exportDirectory, `${fileExport.baseName}.${fileExport.format}`);
    if (fileExport.format === "pdf") {
      await printPdf(fileExport, file);
    } else {
      file.create({ overwrite: true });
      file.write(fileExport.text);
    }
    // On iPad the share sheet is a popover. It points at the header's right end, where export buttons sit.
    const anchor = { x: Dimensions.get("window").width - 52, y: 24, width: 48, height: 48 };
    await shareAsync(file.uri, {
      ...FILE_TYPES[fileExport.format],
      dialogTitle: fileExport.baseName,
      anchor,
    });
  },

  async removeCopies() {
    for (const directory of [exportDirectory, pickedFileDirectory]) {
      if (directory.exists) directory.delete();
    }
  },
};

export const nativeFilePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
