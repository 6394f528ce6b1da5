import writeExcelFile from "write-excel-file/node";

export type SheetRows = (string | number | Date | null)[][];

export function createWorkbook(rowsBySheetName: Record<string, SheetRows>) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "dd/mm/yyyy",
  }));
  return writeExcelFile(sheets).toBuffer();
}

export function createCsv(...lines: string[]) {
  return Buffer.from(lines.join("\r\n"));
}
