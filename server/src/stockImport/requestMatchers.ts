import type { IncomingMessage } from "node:http";

/** The body is the file itself, whatever content type the device's document picker gave it. */
export function isStockFileUpload({ url = "" }: IncomingMessage): boolean {
  return url.endsWith("/inventory/import/preview");
}

export function isStockImportConfirmation({ url = "" }: IncomingMessage): boolean {
  return url.endsWith("/inventory/import");
}
