import fc from "fast-check";
import { createServices } from "../src/app/createServices";
import type { FixtureSummary } from "../src/domain/catalogue/fixture";
import { searchFixtures } from "../src/domain/search/searchFixtures";
import { FakeDevice } from "../test/support/FakeDevice";
import { expect, test } from "./support/test";

const MAX_DEVICE_BYTES = 15_000_000;

/** The app's services without a browser, on a store that refuses a value over 1 MB or a total over 15 MB. */
async function launchServices(apiUrl: string) {
  const device = new FakeDevice();
  device.apiBaseUrl = apiUrl;
  device.handleRequest = (request) => fetch(request);
  device.values.capacityBytes = MAX_DEVICE_BYTES;
  return createServices(device);
}

async function loadSeedIndex(apiUrl: string) {
  const { catalogue, downloads } = await launchServices(apiUrl);
  await downloads.loadListing();
  await downloads.downloadBrand(downloads.listing.getSnapshot()!.brands[0]!.id);
  const { entries } = catalogue.state.getSnapshot().index!;
  return {
    summaries: entries.map(({ summary }) => summary),
    findFixtures: (text: string) => searchFixtures(entries, { text }).entries.map(({ summary }) => summary),
  };
}

test("the whole seed fits the device's limits, and every fixture reads back whole", async ({ stack }) => {
  const { catalogue, downloads } = await launchServices(stack.apiUrl);

  await downloads.downloadEverything();

  expect(downloads.state.getSnapshot()).toEqual({ status: "idle" });
  const { entries } = catalogue.state.getSnapshot().index!;
  expect(entries.length).toBeGreaterThanOrEqual(1700);
  const incompleteNames: string[] = [];
  for (const { summary } of entries) {
    const fixture = await catalogue.loadStoredFixture(summary.id);
    const isWhole = fixture?.modes.every(({ channels, footprint }) => channels.length === footprint);
    if (!isWhole) incompleteNames.push(summary.name);
  }
  expect(incompleteNames).toEqual([]);
});

for (const [text, expectedName] of [
  ["mac aura", "MAC Aura"],
  ["aura martin", "MAC Aura"],
  ["macaura", "MAC Aura"],
  ["sharpi", "Sharpy"],
  ["source 4 lustr", "Source Four LED Series 2 Lustr"],
  ["adj mega hex", "Mega Hex Par"],
  ["b eye k20", "A.leda B-EYE K20"],
  ["par64", "PAR 64"],
] as const) {
  test(`"${text}" has ${expectedName} in its top three`, async ({ stack }) => {
    const { findFixtures } = await loadSeedIndex(stack.apiUrl);

    const topNames = findFixtures(text).map(({ name }) => name);

    expect(topNames.slice(0, 3)).toContainEqual(expect.stringContaining(expectedName));
  });
}

test('"robe 600" lists all of Robe\'s matches before any other brand', async ({ stack }) => {
  const { findFixtures } = await loadSeedIndex(stack.apiUrl);

  const brandNames = findFixtures("robe 600").map(({ brandName }) => brandName);

  expect(new Set(brandNames.slice(0, brandNames.lastIndexOf("Robe") + 1))).toEqual(new Set(["Robe"]));
});

function replaceLetter(words: string[], offset: number) {
  const longestWord = words.reduce((longest, word) => (word.length > longest.length ? word : longest));
  const index = offset % longestWord.length;
  const typo = `${longestWord.slice(0, index)}q${longestWord.slice(index + 1)}`;
  return words.map((word) => (word === longestWord ? typo : word)).join(" ");
}

const QUERY_FORMS: Record<string, (words: string[], offset: number) => string> = {
  reordered: (words) => words.toReversed().join(" "),
  unspaced: (words) => words.join(""),
  partial: (words) => words.map((word) => (/^[a-z]+$/i.test(word) ? word.slice(0, 4) : word)).join(" "),
  misspelled: replaceLetter,
};

for (const [form, createText] of Object.entries(QUERY_FORMS)) {
  test(`97% of ${form} names find their fixture in the top three`, async ({ stack }) => {
    const { summaries, findFixtures } = await loadSeedIndex(stack.apiUrl);
    const samples = fc.sample(fc.tuple(fc.noBias(fc.constantFrom(...summaries)), fc.nat()), {
      seed: 1,
      numRuns: 500,
    });

    const isFound = ([fixture, offset]: [FixtureSummary, number]) =>
      findFixtures(createText(`${fixture.brandName} ${fixture.name}`.split(" "), offset))
        .slice(0, 3)
        .includes(fixture);

    expect(samples.filter(isFound).length / samples.length).toBeGreaterThanOrEqual(0.97);
  });
}
