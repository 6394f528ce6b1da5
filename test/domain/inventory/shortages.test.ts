import { checkPlanAvailability } from "../../../src/domain/inventory/shortages";
import { buildRow } from "../../support/planBuilders";

const getOwnedQuantity = (fixtureId) => ({ wash: 12, spot: 100 })[fixtureId] ?? 0;
const checkRows = (...rows) =>
  checkPlanAvailability(
    rows.map(([fixtureId, quantity]) => buildRow({ fixtureId, quantity })),
    getOwnedQuantity,
  );

test("rows of one fixture draw on the same stock", () => {
  expect(checkRows(["wash", 8], ["wash", 8]).demands).toMatchObject([{ neededCount: 16, shortCount: 4 }]);
});

test("a surplus of one fixture does not offset a shortage of another", () => {
  expect(checkRows(["spot", 1], ["wash", 13], ["par", 2]).shortCount).toBe(3);
});

test("the largest shortage is listed first", () => {
  const { demands } = checkRows(["spot", 1], ["wash", 13], ["par", 2]);
  expect(demands.map(({ fixtureId }) => fixtureId)).toEqual(["par", "wash", "spot"]);
});

test("custom fixtures are counted as unchecked and not as short", () => {
  expect(checkRows([null, 6])).toEqual({ demands: [], shortCount: 0, uncheckedCount: 6 });
});
