import { Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { Database } from "../database/Database.js";
import { addEtag, compressJson, type CachedJson } from "../http/gzippedJson.js";
import { readSnapshot, selectIndex } from "./catalogueQueries.js";
import type { CatalogueIndex } from "./catalogueSchemas.js";
import { ClockReader } from "./ClockReader.js";

interface CachedIndex {
  readonly index: CatalogueIndex;
  readonly response: CachedJson;
}

/** Keeps the latest index in memory, keyed by the clock. Concurrent callers share one load. */
@Injectable()
export class IndexCache {
  private readonly cache = new LRUCache<number, CachedIndex>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: () => this.loadIndex(),
  });

  constructor(
    private readonly database: Database,
    private readonly clockReader: ClockReader,
  ) {}

  async getIndex(): Promise<CachedIndex> {
    const clock = await this.clockReader.readClock();
    return this.cache.forceFetch(clock.getTime());
  }

  private async loadIndex(): Promise<CachedIndex> {
    const index = await readSnapshot(this.database, selectIndex);
    return { index, response: addEtag(await compressJson(JSON.stringify(index))) };
  }
}
