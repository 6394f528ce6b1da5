import fc from "fast-check";
import { searchGroups } from "../../../src/domain/inventory/grouping";
import { sumQuantities } from "../../../src/domain/inventory/inventory";
import { buildInventoryFixture } from "../../support/FakeInventory";
import {
  addPendingEdit,
  buildInventory,
  buildServerRow,
  listRowValues,
} from "../../support/inventoryBuilders";

const fixture = buildInventoryFixture("Wash");
const MOVE = { type: "move", fixture, locationId: "Store", toLocationId: "Van" } as const;
const SET = { type: "set", fixture, locationId: "Store", notes: "" } as const;

describe("edits", () => {
  test.each([
    [
      "part of a row",
      4,
      "",
      [
        ["Store", "Wash", 6],
        ["Van", "Wash", 6],
      ],
    ],
    ["a whole row removes it", 10, "", [["Van", "Wash", 12]]],
    [
      "a whole row with notes keeps it",
      10,
      "Bay 2",
      [
        ["Store", "Wash", 0, "Bay 2"],
        ["Van", "Wash", 12],
      ],
    ],
  ])("moving %s", (_, quantity, notes, expected) => {
    const inventory = buildInventory(["Store", "Wash", 10, notes], ["Van", "Wash", 2]);
    addPendingEdit(inventory, { ...MOVE, quantity });
    expect(listRowValues(inventory)).toEqual(expected);
  });

  test("deleting a location adds its stock and notes to the destination", () => {
    const inventory = buildInventory(
      ["Store", "Wash", 10, "Old"],
      ["Store", "Spot", 1],
      ["Van", "Wash", 2, "New"],
    );
    addPendingEdit(inventory, { type: "delete_location", locationId: "Store", destinationLocationId: "Van" });
    expect(listRowValues(inventory)).toEqual([
      ["Van", "Spot", 1],
      ["Van", "Wash", 12, "New; Old"],
    ]);
  });

  test.each([
    ["insufficient_quantity", { ...MOVE, quantity: 11 }],
    ["quantity_limit", { ...MOVE, quantity: 10 }],
    ["same_location", { ...MOVE, toLocationId: "Store", quantity: 1 }],
    ["location_not_found", { ...SET, locationId: "Stage", quantity: 1 }],
    ["location_name_taken", { type: "create_location", locationId: "new", name: "VAN" }],
    ["location_not_empty", { type: "delete_location", locationId: "Store", destinationLocationId: null }],
  ])("an impossible edit is refused with %s", (code, edit) => {
    const inventory = buildInventory(["Store", "Wash", 10], ["Van", "Wash", 9990]);
    expect(() => addPendingEdit(inventory, edit)).toThrow(code);
  });

  test("removing the earlier of two edits leaves the later one showing", () => {
    const inventory = buildInventory(["Store", "Wash", 10]);
    const earlierEdit = addPendingEdit(inventory, { ...SET, quantity: 1 });
    addPendingEdit(inventory, { ...SET, quantity: 2 });
    inventory.removeEdit(earlierEdit);
    expect(listRowValues(inventory)).toEqual([["Store", "Wash", 2]]);
  });
});

describe("locations", () => {
  test("pending rows follow their location when the server merges it into one of the same name", () => {
    const inventory = buildInventory();
    addPendingEdit(inventory, { type: "create_location", locationId: "mine", name: "van" });
    addPendingEdit(inventory, { ...SET, locationId: "mine", quantity: 3 });
    const locations = [
      { id: "theirs", name: "Van", deleted: false, mergedIntoId: null },
      { id: "mine", name: "van", deleted: true, mergedIntoId: "theirs" },
    ];
    inventory.applyServerChanges({ rows: [], locations });
    expect(listRowValues(inventory)).toEqual([["Van", "Wash", 3]]);
  });

  test("a location that a colleague deleted stays while it has a pending row", () => {
    const inventory = buildInventory(["Store", "Wash", 10]);
    addPendingEdit(inventory, { ...SET, quantity: 3 });
    inventory.applyServerChanges({
      rows: [{ ...buildServerRow(["Store", "Wash", 0]), deleted: true }],
      locations: [{ id: "Store", name: "Store", deleted: true, mergedIntoId: null }],
    });
    expect(listRowValues(inventory)).toEqual([["Store", "Wash", 3]]);
  });
});

describe("the view", () => {
  test("names sort without case or accents, and numbers by value", () => {
    const inventory = buildInventory(
      ["Van 10", "A", 1],
      ["van 2", "Par 64", 1],
      ["van 2", "Par 8", 1],
      ["Île", "A", 1],
    );
    expect(listRowValues(inventory).map(([location, name]) => `${location}: ${name}`)).toEqual([
      "Île: A",
      "van 2: Par 8",
      "van 2: Par 64",
      "Van 10: A",
    ]);
  });

  test("a fixture counted at zero is not owned", () => {
    expect(buildInventory(["Store", "Wash", 0], ["Store", "Spot", 1]).view.getOwnedFixtureIds()).toEqual(
      new Set(["Spot"]),
    );
  });

  test.each([
    ["washxl", ["München/Wash XL", "Van/Wash XL"]],
    ["munchen wash", ["München/Wash XL"]],
    ["YOKE", ["München/Spot"]],
    ["laser", []],
  ])("searching for %s finds %j", (text, expectedKeys) => {
    const { view } = buildInventory(
      ["München", "Wash XL", 1],
      ["München", "Spot", 1, "Bent yoke"],
      ["Van", "Wash XL", 1],
    );
    expect(
      searchGroups(view.getGroups(), text).flatMap(({ entries }) => entries.map(({ key }) => key)),
    ).toEqual(expectedKeys);
  });

  test("indexes that are updated row by row equal those built from the final rows", () => {
    const arbitraryChange = fc.tuple(
      fc.constantFrom("Store", "Van"),
      fc.constantFrom("Par", "Spot", "Wash"),
      fc.integer({ min: -1, max: 3 }),
      fc.constantFrom("", "Note"),
    );
    const readIndexes = ({ view }) => ({
      entries: view.getGroups().flatMap(({ entries }) => entries),
      totals: [view.getTotals(), view.getLocationTotals("Van"), sumQuantities(view.getFixtureRows("Wash"))],
      owned: view.getOwnedFixtureIds(),
    });
    const property = fc.property(fc.array(arbitraryChange, { maxLength: 30 }), (changes) => {
      const inventory = buildInventory(["Store", "Par", 1], ["Van", "Par", 1]);
      for (const change of changes) {
        readIndexes(inventory);
        inventory.applyServerChanges({
          rows: [{ ...buildServerRow(change), deleted: change[2] < 0 }],
          locations: [],
        });
      }
      const rebuilt = buildInventory();
      rebuilt.applyServerChanges(inventory.getServerData());
      expect(readIndexes(inventory)).toEqual(readIndexes(rebuilt));
    });
    fc.assert(property, { seed: 9999 });
  });
});
