import type { Observable } from "../../domain/state/ObservableState";

/** Long enough for a run of taps to go in one request. */
export const UPLOAD_DELAY_MS = 400;
const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

/** Exponential backoff with equal jitter. `randomFraction` is in [0, 1). */
export function getRetryDelayMs(failureCount: number, randomFraction: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (ceilingMs / 2) * (1 + randomFraction);
}

/** Decides when the next upload starts. No timer runs while the device is offline. */
export class UploadScheduler {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;

  constructor(
    private readonly isOnline: Observable<boolean>,
    private readonly startUpload: () => void,
  ) {
    isOnline.subscribe(() => this.reset());
  }

  /** Does not bring forward a retry that is already scheduled. */
  scheduleUpload(): void {
    if (this.timer === null) this.startTimer(UPLOAD_DELAY_MS);
  }

  scheduleRetry(): void {
    this.failureCount += 1;
    this.startTimer(getRetryDelayMs(this.failureCount, Math.random()));
  }

  /** Cancels the scheduled upload and the backoff. */
  reset(): void {
    this.failureCount = 0;
    this.clearTimer();
  }

  private startTimer(delayMs: number): void {
    this.clearTimer();
    if (!this.isOnline.getSnapshot()) return;
    this.timer = setTimeout(() => {
      this.timer = null;
      this.startUpload();
    }, delayMs);
  }

  private clearTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }
}
