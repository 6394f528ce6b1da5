import type { FilePicker, FileSharing, PdfExport } from "../../src/device/adapters";

async function printPdf({ html }: PdfExport): Promise<Blob> {
  const response = await fetch("/print", { method: "POST", body: html });
  if (!response.ok) throw new Error(`POST /print returned status ${response.status}`);
  return response.blob();
}

/** Saves the file as a download in place of the share sheet. */
export const browserSharing: FileSharing = {
  async shareFile(fileExport) {
    const blob = fileExport.format === "pdf" ? await printPdf(fileExport) : new Blob([fileExport.text]);
    const link = document.createElement("a");
    link.href = URL.createObjectURL(blob);
    link.download = `${fileExport.baseName}.${fileExport.format}`;
    link.click();
  },
  // A download belongs to the browser; the preview keeps no copy.
  removeCopies: async () => undefined,
};

export const browserFilePicker: FilePicker = {
  pickFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = document.createElement("input");
      input.type = "file";
      input.accept = mimeTypes.join(",");
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, readBytes: () => file.bytes() } : null);
      };
      input.click();
    }),
};
