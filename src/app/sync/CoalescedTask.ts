/** Runs an operation one at a time. All requests made during a run are served by one further run. */
export class CoalescedTask {
  private currentRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<void> | null = null;

  constructor(private readonly operation: () => Promise<void>) {}

  /** Settles with a run that started after this call. */
  requestRun(): Promise<void> {
    if (this.nextRun === null) {
      this.nextRun = this.currentRun.then(() => {
        this.nextRun = null;
        return this.operation();
      });
      this.currentRun = this.nextRun.catch(() => undefined);
    }
    return this.nextRun;
  }
}
