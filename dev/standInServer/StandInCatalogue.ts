import { createHash, randomUUID } from "node:crypto";
import { extractSummary, type CataloguePage } from "../../src/protocol/cataloguePage";
import type { components } from "../../src/protocol/schema.generated";
import catalogueJson from "./catalogue.json";

type Schemas = components["schemas"];
type Fixture = Schemas["Fixture"];

/**
 * The catalogue that the stand-in server holds: five fixtures of the seed, as the real server sends them.
 * Tests change it as an editor would. Every change advances the cursor by one millisecond.
 */
export class StandInCatalogue {
  readonly rows = JSON.parse(JSON.stringify(catalogueJson)) as CataloguePage;
  readonly filesByKey = new Map<string, Uint8Array<ArrayBuffer>>();

  getFixture(name: string): Fixture {
    const fixture = this.rows.fixtures.find((row) => row.name === name);
    if (!fixture) throw new Error(`The stand-in catalogue has no fixture named "${name}"`);
    return fixture;
  }

  getBrand(name: string): Schemas["Brand"] {
    const brand = this.rows.brands.find((row) => row.name === name);
    if (!brand) throw new Error(`The stand-in catalogue has no brand named "${name}"`);
    return brand;
  }

  updateFixture(name: string, changes: Partial<Fixture>): void {
    const updatedAt = new Date(Date.parse(this.rows.cursor) + 1).toISOString();
    const fixture = Object.assign(this.getFixture(name), changes, { updatedAt });
    const fixtureCount = this.listFixtures(fixture.brandId).length;
    Object.assign(this.getBrand(fixture.brandName), { updatedAt, fixtureCount, deleted: fixtureCount === 0 });
    this.rows.cursor = updatedAt;
  }

  /** Adds a test fixture with one mode of `channelCount` channels, and its brand if that is new. */
  addFixture(brandName: string, name: string, channelCount = 1): Fixture {
    const { brands, fixtures, modes, channels } = this.rows;
    if (!brands.some((brand) => brand.name === brandName)) {
      brands.push({ ...brands[0]!, id: randomUUID(), name: brandName, aliases: [] });
    }
    const [id, modeId, brandId] = [randomUUID(), randomUUID(), this.getBrand(brandName).id];
    fixtures.push({ ...fixtures[0]!, id, brandId, brandName, name, thumbnailKey: null, deleted: false });
    modes.push({ id: modeId, fixtureId: id, name: "Test mode", footprint: channelCount, sortOrder: 0 });
    for (let number = 1; number <= channelCount; number++) {
      const values = { defaultValue: null, resolution: "8bit", valueRangeSetId: null } as const;
      channels.push({ id: randomUUID(), modeId, number, function: `Test channel ${number}`, ...values });
    }
    this.updateFixture(name, { footprints: [channelCount] });
    return this.getFixture(name);
  }

  /** Attaches a file that holds `content`. A photo also gets a thumbnail. */
  attachMedia(fixtureName: string, kind: "photo" | "manual", content: string): Schemas["Media"] {
    const thumbnail = kind === "photo" ? this.storeFile(`Thumbnail of ${content}`) : null;
    const media = {
      id: randomUUID(),
      fixtureId: this.getFixture(fixtureName).id,
      kind,
      title: `Test ${kind}`,
      ...this.storeFile(content),
      thumbnailKey: thumbnail?.fileKey ?? null,
      thumbnailBytes: thumbnail?.bytes ?? null,
      sourceUrl: null,
    };
    this.rows.media.push(media);
    this.updateFixture(fixtureName, thumbnail ? { thumbnailKey: thumbnail.fileKey } : {});
    return media;
  }

  listFixtures(brandId?: string): Fixture[] {
    return this.rows.fixtures.filter((row) => !row.deleted && (!brandId || row.brandId === brandId));
  }

  createPage(fixtures: Fixture[]): CataloguePage {
    const { rows } = this;
    const brandIds = new Set(fixtures.map(({ brandId }) => brandId));
    const listedIds = new Set(fixtures.filter(({ deleted }) => !deleted).map(({ id }) => id));
    const isListed = ({ fixtureId }: { fixtureId: string }): boolean => listedIds.has(fixtureId);
    const modes = rows.modes.filter(isListed);
    const modeIds = new Set(modes.map(({ id }) => id));
    return {
      ...rows,
      brands: rows.brands.filter(({ id }) => brandIds.has(id)),
      fixtures,
      modes,
      channels: rows.channels.filter(({ modeId }) => modeIds.has(modeId)),
      valueRangeSets: rows.valueRangeSets.filter(isListed),
      media: rows.media.filter(isListed),
    };
  }

  createIndex(): Schemas["CatalogueIndex"] {
    const brands = this.rows.brands
      .filter(({ deleted }) => !deleted)
      .map((brand) => {
        const page = this.createPage(this.listFixtures(brand.id));
        const sumBytes = (kind: string): number =>
          page.media
            .filter((media) => media.kind === kind)
            .reduce((sum, media) => sum + (media.bytes ?? 0) + (media.thumbnailBytes ?? 0), 0);
        const downloadBytes = JSON.stringify(page).length;
        return { ...brand, downloadBytes, photoBytes: sumBytes("photo"), manualBytes: sumBytes("manual") };
      });
    return { brands, fixtures: this.listSummaries(), cursor: this.rows.cursor };
  }

  listSummaries(): Schemas["FixtureSummary"][] {
    return this.listFixtures().map((fixture) => ({
      ...extractSummary(fixture),
      aliases: fixture.aliases,
      footprints: fixture.footprints,
    }));
  }

  private storeFile(content: string): { fileKey: string; bytes: number } {
    const fileKey = createHash("sha256").update(content).digest("hex");
    const bytes = new Uint8Array(Buffer.from(content));
    this.filesByKey.set(fileKey, bytes);
    return { fileKey, bytes: bytes.length };
  }
}
