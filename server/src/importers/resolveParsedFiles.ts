import { isDeepStrictEqual } from "node:util";
import { getFixtureId, resolveBrand } from "./identity.js";
import { getOflKeys } from "./ofl/keys.js";
import type { ParsedFile, ParsedFixture, ParsedRedirect } from "./parseFixtureFile.js";
import { compareText } from "./text.js";

export interface SkippedFile {
  readonly path: string;
  readonly cause: string;
}

export interface ResolvedFiles {
  /** At most one per fixture and source, in path order. */
  readonly fixtures: ParsedFixture[];
  readonly skipped: SkippedFile[];
}

function getRedirectKey({ path, record }: ParsedFixture): string | null {
  if (record.source !== "ofl") return null;
  const { manufacturerKey, fixtureKey } = getOflKeys(path);
  return `${manufacturerKey}/${fixtureKey}`.toLowerCase();
}

/** A redirect from another brand keeps that brand in the alias, so that a search for it finds the fixture. */
function addRedirectAliases(fixture: ParsedFixture, redirects: readonly ParsedRedirect[]): ParsedFixture {
  const key = getRedirectKey(fixture);
  const { record } = fixture;
  const aliases = redirects
    .filter(({ redirectTo }) => redirectTo.toLowerCase() === key)
    .map(({ brand: spelling, name }) => {
      const brand = resolveBrand(spelling);
      return brand.id === resolveBrand(record.brand).id ? name : `${brand.name} ${name}`;
    });
  return { ...fixture, record: { ...record, aliases: [...new Set([...record.aliases, ...aliases])] } };
}

/**
 * Combines the parsed files of one import; their order does not matter. OFL redirects become aliases.
 * When files of one source define the same fixture differently, the first path is kept and the others are
 * skipped with a cause that names it.
 */
export function resolveParsedFiles(unorderedFiles: readonly ParsedFile[]): ResolvedFiles {
  const files = unorderedFiles.toSorted((left, right) => compareText(left.path, right.path));
  const redirects = files.filter((file) => file.kind === "redirect");
  const fixtures = files.filter((file) => file.kind === "fixture");
  const skipped = files.filter((file) => file.kind === "error").map(({ path, cause }) => ({ path, cause }));

  const redirectKeys = new Set(fixtures.map(getRedirectKey));
  for (const { path, redirectTo } of redirects) {
    if (!redirectKeys.has(redirectTo.toLowerCase())) {
      skipped.push({ path, cause: `redirects to "${redirectTo}", which is not part of this import` });
    }
  }

  const fixturesByKey = new Map<string, ParsedFixture>();
  for (const fixture of fixtures) {
    const { path, record } = fixture;
    const key = `${record.source}:${getFixtureId(record)}`;
    const first = fixturesByKey.get(key);
    if (!first) {
      fixturesByKey.set(key, fixture);
    } else if (!isDeepStrictEqual(first.record, record)) {
      skipped.push({ path, cause: `${record.brand} ${record.name} is defined differently by ${first.path}` });
    }
  }
  return {
    fixtures: [...fixturesByKey.values()].map((fixture) => addRedirectAliases(fixture, redirects)),
    skipped,
  };
}
