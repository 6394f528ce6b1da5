import type { Mutex } from "async-mutex";
import type { Brand, BrandSizes, CatalogueIndex } from "../../domain/catalogue/CatalogueIndex";
import { ObservableState, type Observable } from "../../domain/state/ObservableState";
import { ApiError } from "../../protocol/ApiError";
import type {
  CatalogueStorage,
  DownloadRequest,
  DownloadSettings,
} from "../../storage/catalogue/CatalogueStorage";
import { StorageError } from "../../storage/StorageError";
import type { MediaCache } from "../media/MediaCache";
import type { BrandInstaller } from "./BrandInstaller";
import { DownloadRun, type BrandJob } from "./DownloadRun";
import type { BrandListing, IndexUpdater } from "./IndexUpdater";
import { runConcurrently } from "./runConcurrently";

export type DownloadFailure = "connection" | "storage_full" | "server" | "interrupted";
export type BrandStatus = "none" | BrandJob["status"];

export type DownloadState =
  | { readonly status: "idle" }
  | { readonly status: "downloading"; readonly isEverything: boolean; readonly progress: number }
  | { readonly status: "failed"; readonly failure: DownloadFailure; readonly request: DownloadRequest };

function classifyFailure(error: unknown): DownloadFailure {
  if (error instanceof StorageError) return "storage_full";
  return error instanceof ApiError && error.kind === "unreachable" ? "connection" : "server";
}

/** Downloads and removes brands. A download never rejects: its outcome is in `state`. */
export class DownloadService {
  /** A new snapshot also follows every change of a brand's status or progress. */
  readonly state = new ObservableState<DownloadState>({ status: "idle" });
  readonly settings: Observable<DownloadSettings>;
  readonly listing: Observable<BrandListing | null>;
  private run: DownloadRun | null = null;
  private completion: Promise<void> = Promise.resolve();

  constructor(
    private readonly storage: CatalogueStorage,
    private readonly indexUpdater: IndexUpdater,
    private readonly installer: BrandInstaller,
    private readonly media: MediaCache,
    /** Shared with sync, which never runs at the same time as a download. */
    private readonly transferMutex: Mutex,
  ) {
    this.settings = storage.settings;
    this.listing = indexUpdater.listing;
  }

  /** Reports the download that was running when the app last closed. Call it once the storage is loaded. */
  restoreUnfinishedDownload(): void {
    const request = this.settings.getSnapshot().unfinishedRequest;
    if (request) this.state.setSnapshot({ status: "failed", failure: "interrupted", request });
  }

  loadListing(signal?: AbortSignal): Promise<void> {
    return this.indexUpdater.loadListing(signal);
  }

  getBrandStatus(brandId: string): BrandStatus {
    const job = this.run?.jobsByBrandId.get(brandId);
    if (job) return job.status;
    const state = this.state.getSnapshot();
    if (state.status === "failed" && state.request.brandIds.includes(brandId) && !this.isComplete(brandId)) {
      return "failed";
    }
    return this.storage.brands.hasFixtures(brandId) ? "done" : "none";
  }

  getBrandProgress(brandId: string): number {
    return this.run?.jobsByBrandId.get(brandId)?.progress ?? 0;
  }

  getDownloadByteCount({ downloadBytes, photoBytes, manualBytes }: BrandSizes): number {
    return downloadBytes + photoBytes + (this.settings.getSnapshot().includesManuals ? manualBytes : 0);
  }

  downloadEverything(): Promise<void> {
    return this.enqueueRequest({ isEverything: true, brandIds: [] });
  }

  downloadBrand(brandId: string): Promise<void> {
    return this.enqueueRequest({ isEverything: false, brandIds: [brandId] });
  }

  async retryDownload(): Promise<void> {
    const state = this.state.getSnapshot();
    if (state.status === "failed") await this.enqueueRequest(state.request);
  }

  /** Stops the running download, or dismisses the failed one. Finished brands stay. */
  async cancelDownload(): Promise<void> {
    const { run } = this;
    run?.abortJobs();
    this.run = null;
    this.state.setSnapshot({ status: "idle" });
    // If this write fails, the next launch offers to retry the download.
    await this.storage.updateSettings({ unfinishedRequest: null }).catch(() => undefined);
    if (run?.isForManuals) await this.setIncludesManuals(false).catch(() => undefined);
  }

  /** Removes the brand, and cancels its download if one is queued or running. */
  async removeBrand(brandId: string): Promise<void> {
    this.run?.cancelBrand(brandId);
    if (this.run?.jobsByBrandId.size === 0) await this.cancelDownload();
    this.publishProgress();
    await this.removeBrands((id) => id === brandId);
  }

  async removeEverything(): Promise<void> {
    await this.cancelDownload();
    await this.removeBrands(() => true);
  }

  /** Turning manuals on downloads those of the downloaded brands; turning them off keeps the opened ones. */
  async setIncludesManuals(includesManuals: boolean): Promise<void> {
    await this.storage.updateSettings({ includesManuals });
    if (!includesManuals) {
      if (this.run?.isForManuals) await this.cancelDownload();
      return this.media.removeUnreferencedFiles();
    }
    const brandIds = [...this.storage.brands.bundlesById.keys()].filter((id) => !this.isComplete(id));
    if (brandIds.length > 0) await this.enqueueRequest({ isEverything: false, brandIds }, true);
  }

  private async removeBrands(isRemoved: (brandId: string) => boolean): Promise<void> {
    // Cleared first, or a sync would download the brands again. A full device can write only afterwards.
    const clearEverything = (): Promise<void> => this.storage.updateSettings({ isEverything: false });
    await clearEverything().catch(() => undefined);
    await this.installer.removeBrands(isRemoved);
    if (this.settings.getSnapshot().isEverything) await clearEverything();
  }

  private isComplete(brandId: string): boolean {
    const brand = this.storage.index.state.getSnapshot()?.getBrand(brandId);
    return brand !== undefined && this.installer.isComplete(brand);
  }

  /** Adds `request` to the running download, or starts one. Resolves when that download ends. */
  private enqueueRequest(request: DownloadRequest, isForManuals = false): Promise<void> {
    const isRunning = this.run !== null;
    const run = (this.run ??= new DownloadRun());
    run.isForManuals = isForManuals && !isRunning;
    run.isEverything ||= request.isEverything;
    for (const brandId of request.brandIds) run.addBrand(brandId);
    this.publishProgress();
    // The record only lets the next launch offer a retry; a full device fails the download itself.
    this.storage.updateSettings({ unfinishedRequest: run.getUnfinishedRequest() }).catch(() => undefined);
    if (!isRunning) this.completion = this.transferMutex.runExclusive(() => this.executeRun(run));
    return this.completion;
  }

  private async executeRun(run: DownloadRun): Promise<void> {
    let outcome: DownloadState = { status: "idle" };
    try {
      const index = await this.indexUpdater.prepareIndex(run.signal);
      // Brands can be requested at any time until the run ends.
      do {
        await this.runQueuedJobs(run, index);
        if (run.signal.aborted) return;
        const isEverything = run.isEverything || this.settings.getSnapshot().isEverything;
        await this.storage.updateSettings({ isEverything, unfinishedRequest: null });
      } while (this.listPendingBrandIds(run, index).length > 0);
    } catch (error) {
      outcome = { status: "failed", failure: classifyFailure(error), request: run.getUnfinishedRequest() };
    }
    if (this.run !== run) return;
    this.run = null;
    this.state.setSnapshot(outcome);
  }

  private listPendingBrandIds(run: DownloadRun, index: CatalogueIndex): string[] {
    const isPending = (brand: Brand): boolean =>
      !run.jobsByBrandId.has(brand.id) && !this.installer.isComplete(brand);
    const addedBrands = run.isEverything ? index.brands.filter(isPending) : [];
    return [...run.listBrandIds("queued"), ...addedBrands.map(({ id }) => id)];
  }

  private async runQueuedJobs(run: DownloadRun, index: CatalogueIndex): Promise<void> {
    for (const brandId of this.listPendingBrandIds(run, index)) run.addBrand(brandId);
    const sizesById = new Map(this.listing.getSnapshot()?.brands.map((brand) => [brand.id, brand]));
    const setWeight = (job: BrandJob): void => {
      const sizes = sizesById.get(job.brandId);
      if (sizes) job.weight = this.getDownloadByteCount(sizes);
    };
    run.queue.forEach(setWeight);
    await runConcurrently(run.queue, async (job) => {
      if (run.signal.aborted || job.status !== "queued" || job.controller.signal.aborted) return;
      setWeight(job);
      try {
        await this.runJob(job, index.getBrand(job.brandId));
      } catch (error) {
        if (job.controller.signal.aborted) return;
        job.status = "failed";
        run.abortJobs();
        throw error;
      }
    });
  }

  private async runJob(job: BrandJob, brand: Brand | undefined): Promise<void> {
    const { signal } = job.controller;
    const updateJob = (status: BrandJob["status"], progress: number): void => {
      job.status = status;
      job.progress = progress;
      this.publishProgress();
    };
    updateJob("downloading", 0);
    if (brand) {
      await this.installer.installFixtures(brand, () => !signal.aborted, signal);
      await this.installer.installMedia(brand, {
        signal,
        onProgress: (fraction) => updateJob("downloading", fraction),
      });
    }
    if (!signal.aborted) updateJob("done", 1);
  }

  private publishProgress(): void {
    if (!this.run) return;
    const { isEverything } = this.run;
    this.state.setSnapshot({ status: "downloading", isEverything, progress: this.run.getProgress() });
  }
}
