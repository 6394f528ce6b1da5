import { HttpStatus, Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { BYTES_PER_MEGABYTE } from "../config/limits.js";
import { Database } from "../database/Database.js";
import { ApiError } from "../http/ApiError.js";
import { addEtag, type CachedJson } from "../http/gzippedJson.js";
import { brandDownloads } from "./catalogueTables.js";
import { ClockReader } from "./ClockReader.js";

const MAX_CACHED_BYTES = 32 * BYTES_PER_MEGABYTE;

/** Keeps brand downloads in memory. The key includes the clock, so any process's publication expires them. */
@Injectable()
export class BrandDownloadCache {
  private readonly cache = new LRUCache<string, CachedJson, string>({
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (download) => download.body.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleValue, { context: brandId }) => this.loadDownload(brandId),
  });

  constructor(
    private readonly database: Database,
    private readonly clockReader: ClockReader,
  ) {}

  async getDownload(brandId: string): Promise<CachedJson> {
    const clock = await this.clockReader.readClock();
    return this.cache.forceFetch(`${brandId}@${clock.getTime()}`, { context: brandId });
  }

  private async loadDownload(brandId: string): Promise<CachedJson> {
    const [download] = await this.database
      .select()
      .from(brandDownloads)
      .where(eq(brandDownloads.brandId, brandId));
    if (!download)
      throw new ApiError(HttpStatus.NOT_FOUND, "brand_not_found", `Brand ${brandId} does not exist.`);
    return addEtag(download.body);
  }
}
