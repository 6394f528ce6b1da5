import type { Database } from "../database/Database.js";
import type { MediaStore } from "../media/MediaStore.js";

/** What the back office's operations work on. */
export interface BackOffice {
  readonly database: Database;
  readonly mediaStore: MediaStore;
  readonly reportProgress: (step: string, completedCount: number, totalCount: number) => void;
}
