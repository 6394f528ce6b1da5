import { DocumentStorage } from "../../src/storage/DocumentStorage";
import { InventoryLog, ROWS_PER_TASK } from "../../src/storage/InventoryLog";
import { MemoryValueStorage } from "../support/MemoryValueStorage";

const rows = Array.from({ length: 2 * ROWS_PER_TASK + 1 }, (_, index) => ({
  fixture: {
    id: `f${index}`,
    name: "Wash",
    brandName: "Test",
    bodyShape: "par",
    footprints: [],
    listed: true,
  },
  locationId: "warehouse",
  quantity: index,
  notes: "",
  deleted: false,
  operationId: "operation",
  updatedAt: "2027-01-01T00:00:00.000Z",
  updatedByName: null,
}));

function openLog(values) {
  return new InventoryLog(new DocumentStorage(values, () => "id"), "log/");
}

async function storeLargeSnapshot() {
  const values = new MemoryValueStorage();
  await openLog(values).append({ isSnapshot: true, rows, locations: [], cursor: "1", isComplete: true });
  return values;
}

test("a large snapshot is read in parts that hold every row in order", async () => {
  const segments = await openLog(await storeLargeSnapshot()).read();
  expect(segments.flatMap((segment) => segment.rows)).toEqual(rows);
});

test("only the first part of a large snapshot replaces earlier rows", async () => {
  const segments = await openLog(await storeLargeSnapshot()).read();
  expect(segments.map(({ isSnapshot }) => isSnapshot)).toEqual([true, false, false]);
});

test("an invalid row in the last part discards the whole snapshot", async () => {
  const values = await storeLargeSnapshot();
  const text = values.entries.get("log/1").replace(`"quantity":${rows.length - 1}`, '"quantity":"many"');
  await values.setValues([["log/1", text]]);
  expect(await openLog(values).read()).toEqual([]);
});
