import { Injectable } from "@nestjs/common";
import type { CatalogueIndex, FixtureSummary } from "../catalogue/catalogueSchemas.js";
import { IndexCache } from "../catalogue/IndexCache.js";
import { FixtureMatcher } from "./FixtureMatcher.js";
import type { SearchQuery } from "./searchSchemas.js";

@Injectable()
export class SearchService {
  private readonly matchersByIndex = new WeakMap<CatalogueIndex, FixtureMatcher>();

  constructor(private readonly indexCache: IndexCache) {}

  async searchFixtures(query: SearchQuery): Promise<FixtureSummary[]> {
    const matcher = await this.getMatcher();
    return matcher
      .findMatches(matcher.correctSpelling(query.q ?? ""))
      .filter(({ fixture }) => passesFilters(fixture, query))
      .slice(0, query.limit)
      .map(({ fixture }) => fixture);
  }

  /** Returns a matcher over the fixtures that are listed now. */
  async getMatcher(): Promise<FixtureMatcher> {
    const { index } = await this.indexCache.getIndex();
    const matcher = this.matchersByIndex.get(index) ?? new FixtureMatcher(index);
    this.matchersByIndex.set(index, matcher);
    return matcher;
  }
}

function passesFilters(fixture: FixtureSummary, query: SearchQuery): boolean {
  const { type, brandId, footprint, minPowerW, maxPowerW } = query;
  const { powerW } = fixture;
  return (
    (type === undefined || type.includes(fixture.type)) &&
    (brandId === undefined || brandId.includes(fixture.brandId)) &&
    (footprint === undefined || fixture.footprints.includes(footprint)) &&
    (minPowerW === undefined || (powerW !== null && powerW >= minPowerW)) &&
    (maxPowerW === undefined || (powerW !== null && powerW <= maxPowerW))
  );
}
