import type { ImportReport } from "../backOffice/importFiles.js";
import type { MirrorReport } from "../backOffice/mirrorManuals.js";
import type { FixtureOutcome } from "../publishing/publishBrand.js";

const PROGRESS_INTERVAL_MS = 1000;
let lastProgressTime = 0;

/** Prints at most one line a second, and the last line of each step. */
export function printProgress(step: string, completedCount: number, totalCount: number): void {
  if (completedCount < totalCount && Date.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = Date.now();
  console.log(`${step}: ${completedCount} of ${totalCount}`);
}

export function formatCounts(outcomes: readonly FixtureOutcome[]): string {
  return ["added", "changed", "unchanged"]
    .map((status) => `${outcomes.filter((outcome) => outcome.status === status).length} ${status}`)
    .join(", ");
}

export function printOutcome({ fullName, fixtureId, status, isUnpublished }: FixtureOutcome): void {
  console.log(`${fullName} (${fixtureId}): ${status}${isUnpublished ? ", not listed" : ""}`);
}

/** Sets exit status 1 if a file was skipped. */
export function printImportReport({ outcomes, skippedFiles, warnings }: ImportReport): void {
  for (const warning of warnings) console.warn(`Warning: ${warning}`);
  for (const { path, cause } of skippedFiles) console.error(`Skipped ${path}: ${cause}`);
  console.log(`${formatCounts(outcomes)}, ${skippedFiles.length} skipped`);
  if (skippedFiles.length > 0) process.exitCode = 1;
}

/** Sets exit status 1 if a download failed. */
export function printMirrorReport({ mirroredCount, failures }: MirrorReport): void {
  for (const { url, cause } of failures) console.error(`Skipped ${url}: ${cause}`);
  console.log(`${mirroredCount} mirrored, ${failures.length} skipped`);
  if (failures.length > 0) process.exitCode = 1;
}
