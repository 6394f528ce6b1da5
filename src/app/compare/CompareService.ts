import { z } from "zod";
import { BODY_SHAPES } from "../../domain/catalogue/fixture";
import { MAX_COMPARED_FIXTURES } from "../../domain/compare/comparison";
import type { Observable } from "../../domain/state/ObservableState";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

/** Enough of a fixture to name it while its details are not on the device. */
const comparedFixtureSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    brandName: z.string(),
    bodyShape: z.enum(BODY_SHAPES),
    thumbnailKey: z.string().nullable(),
  })
  .readonly();

const compareSetSchema = z
  .object({
    fixtures: z.array(comparedFixtureSchema).max(MAX_COMPARED_FIXTURES).readonly(),
    modeIdsByFixtureId: z.record(z.string(), z.string()).readonly(),
  })
  .readonly();

export type ComparedFixture = z.infer<typeof comparedFixtureSchema>;
export type CompareSet = z.infer<typeof compareSetSchema>;

/** The fixtures that are waiting to be compared, in column order. */
export class CompareService {
  readonly state: Observable<CompareSet>;
  private readonly document: StoredDocument<CompareSet>;

  constructor(documents: DocumentStorage) {
    this.document = new StoredDocument<CompareSet>(documents, {
      key: "compare",
      schemaVersion: 1,
      schema: compareSetSchema,
      initialValue: { fixtures: [], modeIdsByFixtureId: {} },
    });
    this.state = this.document;
  }

  load(): Promise<void> {
    return this.document.load();
  }

  hasFixture(fixtureId: string): boolean {
    return includesFixture(this.state.getSnapshot().fixtures, fixtureId);
  }

  /** Resolves to false, changing nothing, when the set is full and lacks `fixture`. */
  async addFixture(fixture: ComparedFixture): Promise<boolean> {
    await this.updateFixtures((fixtures) =>
      fixtures.length === MAX_COMPARED_FIXTURES || includesFixture(fixtures, fixture.id)
        ? fixtures
        : [...fixtures, comparedFixtureSchema.parse(fixture)],
    );
    return this.hasFixture(fixture.id);
  }

  /** Puts `fixture` in the column of `replacedId`. Does nothing when the set already has `fixture`. */
  replaceFixture(replacedId: string, fixture: ComparedFixture): Promise<void> {
    return this.updateFixtures((fixtures) =>
      includesFixture(fixtures, fixture.id)
        ? fixtures
        : fixtures.map((current) =>
            current.id === replacedId ? comparedFixtureSchema.parse(fixture) : current,
          ),
    );
  }

  removeFixture(fixtureId: string): Promise<void> {
    return this.updateFixtures((fixtures) => fixtures.filter(({ id }) => id !== fixtureId));
  }

  /** The first fixture is the one that the others are checked against as replacements. */
  moveFixtureToFront(fixtureId: string): Promise<void> {
    return this.updateFixtures((fixtures) => [
      ...fixtures.filter(({ id }) => id === fixtureId),
      ...fixtures.filter(({ id }) => id !== fixtureId),
    ]);
  }

  selectMode(fixtureId: string, modeId: string): Promise<void> {
    return this.document.update((set) => ({
      ...set,
      modeIdsByFixtureId: { ...set.modeIdsByFixtureId, [fixtureId]: modeId },
    }));
  }

  clear(): Promise<void> {
    return this.updateFixtures(() => []);
  }

  /** Undoes `clear` or `removeFixture`. */
  restoreSet(set: CompareSet): Promise<void> {
    return this.document.update(() => set);
  }

  private updateFixtures(
    getNextFixtures: (fixtures: readonly ComparedFixture[]) => readonly ComparedFixture[],
  ): Promise<void> {
    return this.document.update((set) => {
      const fixtures = getNextFixtures(set.fixtures);
      if (fixtures === set.fixtures) return set;
      const modeEntries = Object.entries(set.modeIdsByFixtureId).filter(([id]) =>
        includesFixture(fixtures, id),
      );
      return { fixtures, modeIdsByFixtureId: Object.fromEntries(modeEntries) };
    });
  }
}

function includesFixture(fixtures: readonly ComparedFixture[], fixtureId: string): boolean {
  return fixtures.some(({ id }) => id === fixtureId);
}
