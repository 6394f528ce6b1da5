import type { FilePicker, PickedFile } from "../../device/adapters";
import type { PlannedRow } from "../../domain/stockImport/importPlan";
import {
  type ImportSummary,
  MAX_FILE_MEGABYTES,
  type StockPreview,
} from "../../domain/stockImport/stockPreview";
import type { CompanyService } from "../company/CompanyService";
import type { WriteQueue } from "../queue/WriteQueue";
import type { InventoryService } from "./InventoryService";

/** Long enough for the largest file on a venue's slow connection. */
const TIMEOUT_MS = 120_000;

/** Android labels CSV files with any of the first six, depending on the app that saved them. */
const STOCK_FILE_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/x-csv",
  "application/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "text/tab-separated-values",
  "text/plain",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

export class StockFileTooLargeError extends Error {
  override readonly name = "StockFileTooLargeError";
}

interface StockImportDependencies {
  readonly filePicker: FilePicker;
  readonly companies: Pick<CompanyService, "send">;
  readonly inventory: Pick<InventoryService, "pull">;
  readonly writeQueue: Pick<WriteQueue, "flush">;
}

/** Imports a stock list. Both steps need a connection: the server reads the file. */
export class StockImportService {
  constructor(private readonly dependencies: StockImportDependencies) {}

  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null> {
    return this.dependencies.filePicker.pickFile(STOCK_FILE_TYPES);
  }

  async previewFile(companyId: string, file: PickedFile, signal?: AbortSignal): Promise<StockPreview> {
    if (file.byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new StockFileTooLargeError(`byteCount ${file.byteCount} exceeds ${MAX_FILE_MEGABYTES} MB`);
    }
    const { companies, writeQueue } = this.dependencies;
    const bytes = await file.readBytes();
    // Uploads the locations added offline, so that the file's names match them.
    await writeQueue.flush();
    const preview = await companies.send(
      companyId,
      (http) =>
        http.POST("/companies/{companyId}/inventory/import/preview", {
          params: { path: { companyId } },
          headers: { "Content-Type": "application/octet-stream" },
          // The generated type of a binary body is `string`, so the serialiser supplies the bytes.
          body: "",
          bodySerializer: () => bytes,
        }),
      { signal, timeoutMs: TIMEOUT_MS },
    );
    return { ...preview, fileName: file.name };
  }

  /** Repeat `operationId` to retry the same rows: the server applies them once. */
  async importRows(
    companyId: string,
    operationId: string,
    plannedRows: readonly PlannedRow[],
  ): Promise<ImportSummary> {
    const { companies, inventory, writeQueue } = this.dependencies;
    const rows = plannedRows.flatMap(({ fixture, location, fileRows }) =>
      fileRows.map(({ quantity, notes }) => ({
        fixtureId: fixture.id,
        locationName: location.name,
        quantity,
        notes,
      })),
    );
    // Earlier edits go first, or they would arrive as conflicts with the import.
    await writeQueue.flush();
    const summary = await companies.send(
      companyId,
      (http) =>
        http.POST("/companies/{companyId}/inventory/import", {
          params: { path: { companyId } },
          body: { operationId, rows },
        }),
      { timeoutMs: TIMEOUT_MS },
    );
    // The import has succeeded even if its rows cannot be read until the next sync.
    await inventory.pull().catch(() => undefined);
    return summary;
  }
}
