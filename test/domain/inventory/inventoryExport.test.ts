import { formatInventoryCsv, renderInventoryDocument } from "../../../src/domain/inventory/inventoryExport";
import { buildInventoryFixture } from "../../support/FakeInventory";
import { addPendingEdit, buildInventory } from "../../support/inventoryBuilders";

test("the CSV has a line for each row, by location", () => {
  const { view } = buildInventory(["Van", "Wash", 2], ["Store", "Spot", 1200, "Bay 2, top"]);
  expect(formatInventoryCsv(view).split("\r\n")).toEqual([
    "\uFEFFLocation,Brand,Fixture,Quantity,Notes,Fixture ID",
    'Store,Test brand,Spot,1200,"Bay 2, top",Spot',
    "Van,Test brand,Wash,2,,Wash",
    "",
  ]);
});

test("a note that looks like a formula stays text in the CSV", () => {
  expect(formatInventoryCsv(buildInventory(["Van", "Wash", 2, "=1+1"]).view)).toContain(",'=1+1,");
});

test("user text is escaped in the PDF", () => {
  const { view } = buildInventory(["<i>Van", "Wash", 2, "<i>note"]);
  expect(renderInventoryDocument(view, "<i>Hire", 0)).not.toContain("<i>");
});

test("the PDF states the total", () => {
  const { view } = buildInventory(["Van", "Wash", 2], ["Store", "Spot", 1200]);
  expect(renderInventoryDocument(view, "Test Hire", 0)).toContain("1,202 units at 2 locations");
});

test("the PDF marks a count that is not uploaded yet", () => {
  const inventory = buildInventory(["Van", "Wash", 2]);
  const fixture = buildInventoryFixture("Wash");
  addPendingEdit(inventory, { type: "set", fixture, locationId: "Van", quantity: 3, notes: "" });
  expect(renderInventoryDocument(inventory.view, "Test Hire", 0)).toContain("* 3");
});
