import fc from "fast-check";

import { MAX_PARTNER_COUNT } from "../../../src/domain/dmx/intersections";
import { findDuplicateFixtureNumbers, findOverlaps } from "../../../src/domain/dmx/rowConflicts";
import { arbitraryRows, buildRow, PROPERTY_PARAMETERS } from "../../support/planBuilders";
import { findPartnerIdsBySlot } from "../../support/slotOracle";

test.each([
  ["1/001–100 and 1/040–049", { footprint: 100 }, { startAddress: 40, footprint: 10 }],
  ["two rows at 1/001", {}, {}],
  ["rows that share only one channel", {}, { startAddress: 16 }],
  ["40 × 16 from 1/001 and a row at 2/100", { quantity: 40 }, { universe: 2, startAddress: 100 }],
])("%s overlap and name each other", (_title, firstOverrides, secondOverrides) => {
  const [first, second] = [buildRow(firstOverrides), buildRow(secondOverrides)];

  expect(Object.fromEntries(findOverlaps([first, second]))).toEqual({
    [first.id]: [second],
    [second.id]: [first],
  });
});

test.each([
  ["1/001–016 and 1/017–032", [{}, { startAddress: 17 }]],
  ["1/001 and 2/001", [{}, { universe: 2 }]],
  ["the units of a same-address row", [{ quantity: 4, startAddress: 25, isSameAddress: true }]],
  [
    "two units and a row in the gap between them",
    [
      { quantity: 2, gapChannels: 4 },
      { startAddress: 17, footprint: 4 },
    ],
  ],
  ["a unit that ends past 512 and a row at 2/001", [{ startAddress: 510 }, { universe: 2 }]],
])("%s do not overlap", (_title, rows) => {
  expect(findOverlaps(rows.map(buildRow)).size).toBe(0);
});

test("each of 1,000 rows at one address gets a bounded list of partners", () => {
  const overlaps = findOverlaps(Array.from({ length: 1000 }, () => buildRow()));

  expect([...overlaps.values()].map((partners) => partners.length)).toEqual(
    Array(1000).fill(MAX_PARTNER_COUNT),
  );
});

test("the overlap finder agrees with a slot-by-slot check", () => {
  fc.assert(
    fc.property(arbitraryRows, (rows) => {
      const overlaps = findOverlaps(rows);
      for (const [rowId, expectedIds] of findPartnerIdsBySlot(rows)) {
        const actualIds = (overlaps.get(rowId) ?? []).map((row) => row.id);
        expect(new Set(actualIds).size).toBe(Math.min(expectedIds.size, MAX_PARTNER_COUNT));
        expect([...expectedIds]).toEqual(expect.arrayContaining(actualIds));
      }
    }),
    PROPERTY_PARAMETERS,
  );
});

test("only rows whose fixture numbers intersect are duplicates", () => {
  const rows = [
    buildRow({ firstFixtureNumber: 1, quantity: 10 }),
    buildRow({ firstFixtureNumber: 10, quantity: 2 }),
    buildRow({ firstFixtureNumber: 12 }),
    buildRow(),
  ];

  expect([...findDuplicateFixtureNumbers(rows).keys()]).toEqual([rows[0].id, rows[1].id]);
});
