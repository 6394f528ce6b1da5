import type { DownloadRequest } from "../../storage/catalogue/CatalogueStorage";

export interface BrandJob {
  readonly brandId: string;
  readonly controller: AbortController;
  status: "queued" | "downloading" | "done" | "failed";
  /** From 0 to 1. */
  progress: number;
  /** The job's share of the run's progress, in bytes. */
  weight: number;
}

/** The brands of one download, from its request until it completes, fails or is cancelled. */
export class DownloadRun {
  isEverything = false;
  /** Cancelling a run that the manuals switch started turns the switch off again. */
  isForManuals = false;
  /** Every job in the order of its request, cancelled ones included. */
  readonly queue: BrandJob[] = [];
  readonly jobsByBrandId = new Map<string, BrandJob>();
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;

  addBrand(brandId: string): void {
    if (this.jobsByBrandId.has(brandId)) return;
    const job: BrandJob = {
      brandId,
      controller: new AbortController(),
      status: "queued",
      progress: 0,
      weight: 1,
    };
    this.jobsByBrandId.set(brandId, job);
    this.queue.push(job);
  }

  cancelBrand(brandId: string): void {
    this.isEverything = false;
    this.jobsByBrandId.get(brandId)?.controller.abort();
    this.jobsByBrandId.delete(brandId);
  }

  abortJobs(): void {
    this.controller.abort();
    for (const job of this.queue) job.controller.abort();
  }

  listBrandIds(...statuses: BrandJob["status"][]): string[] {
    return [...this.jobsByBrandId.values()]
      .filter(({ status }) => statuses.includes(status))
      .map(({ brandId }) => brandId);
  }

  /** Returns what a retry has to download. For everything, it names only the brands that had started. */
  getUnfinishedRequest(): DownloadRequest {
    const { isEverything } = this;
    const startedIds = this.listBrandIds("downloading", "failed");
    return {
      isEverything,
      brandIds: isEverything ? startedIds : [...startedIds, ...this.listBrandIds("queued")],
    };
  }

  getProgress(): number {
    let finishedWeight = 0;
    let totalWeight = 0;
    this.jobsByBrandId.forEach(({ progress, weight }) => {
      finishedWeight += progress * weight;
      totalWeight += weight;
    });
    return totalWeight === 0 ? 0 : finishedWeight / totalWeight;
  }
}
