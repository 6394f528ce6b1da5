import { PlanService } from "../../../src/app/plans/PlanService";
import { putRow } from "../../../src/domain/dmx/planEdits";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { FakeDevice } from "../../support/FakeDevice";
import { buildPlan, buildRow } from "../../support/planBuilders";

async function launchService(device = new FakeDevice()) {
  const plans = new PlanService(device, new DocumentStorage(device.values, device.createId));
  await plans.load();
  return plans;
}

async function launchWithPlan(overrides = {}) {
  const device = new FakeDevice();
  const plans = await launchService(device);
  const plan = buildPlan(overrides);
  await plans.applyRemotePlan(plan.id, plan, null);
  const renamePlan = (name) =>
    plans.editPlan(plan.id, `Rename to ${name}`, (current) => ({ ...current, name }));
  const addRow = (row) => plans.editPlan(plan.id, "Add", (current) => putRow(current, buildRow(row)));
  return { device, plans, plan, renamePlan, addRow };
}

const buildRows = (rowCount, overrides = {}) => Array.from({ length: rowCount }, () => buildRow(overrides));

test("a new plan survives a restart", async () => {
  const device = new FakeDevice();
  const plan = await (await launchService(device)).createPlan("Main stage");

  expect((await launchService(device.restart())).listPlans()).toEqual([plan]);
});

test("a deleted plan stays deleted after a restart", async () => {
  const { device, plans, plan } = await launchWithPlan();
  await plans.deletePlan(plan.id);

  expect((await launchService(device.restart())).listPlans()).toEqual([]);
});

test("a duplicate has the same rows under new IDs", async () => {
  const { plans, plan } = await launchWithPlan({ rows: [buildRow({ startAddress: 33 })] });

  const copy = await plans.duplicatePlan(plan);

  expect(copy).toMatchObject({ name: "Test plan (copy)", rows: [{ startAddress: 33 }] });
  expect(copy.rows[0].id).not.toBe(plan.rows[0].id);
});

test("concurrent edits all apply", async () => {
  const { plans, plan, addRow } = await launchWithPlan();

  await Promise.all([addRow({}), addRow({}), addRow({})]);

  expect(plans.getPlan(plan.id).rows).toHaveLength(3);
});

test("undo reverts edits in reverse order and then does nothing", async () => {
  const { plans, plan, renamePlan } = await launchWithPlan();
  await renamePlan("A");
  await renamePlan("B");

  const labels = [
    await plans.undoEdit(plan.id),
    await plans.undoEdit(plan.id),
    await plans.undoEdit(plan.id),
  ];

  expect(labels).toEqual(["Rename to B", "Rename to A", null]);
  expect(plans.getPlan(plan.id).name).toBe(plan.name);
});

test("updatedAt increases with an edit and its undo when the clock is behind", async () => {
  const { plans, plan, renamePlan } = await launchWithPlan({ updatedAt: "2999-01-01T00:00:00.000Z" });
  await renamePlan("A");
  await plans.undoEdit(plan.id);

  expect(plans.getPlan(plan.id).updatedAt).toBe("2999-01-01T00:00:00.002Z");
});

test.each([
  ["rows", 1000, buildRows(1000)],
  ["units", 50_000, buildRows(100, { quantity: 500 })],
])("an edit past the %s limit of %i is refused", async (limit, maximum, rows) => {
  const { addRow } = await launchWithPlan({ rows });

  await expect(addRow({})).rejects.toMatchObject({ limit, maximum });
});

test("an invalid row is never stored", async () => {
  const { plans, plan, addRow } = await launchWithPlan();

  await expect(addRow({ quantity: 1000 })).rejects.toThrow();
  expect(plans.getPlan(plan.id)).toEqual(plan);
});

describe("when storage is full", () => {
  test("an edit is rejected and leaves the plan and its history unchanged", async () => {
    const { device, plans, plan, addRow } = await launchWithPlan();
    device.values.capacityBytes = 0;

    await expect(addRow({})).rejects.toMatchObject({ kind: "write_failed" });
    expect(plans.getPlan(plan.id)).toEqual(plan);
    expect(await plans.undoEdit(plan.id)).toBeNull();
  });

  test("a failed undo can be retried", async () => {
    const { device, plans, plan, renamePlan } = await launchWithPlan();
    await renamePlan("A");
    device.values.capacityBytes = 0;
    await expect(plans.undoEdit(plan.id)).rejects.toThrow();
    device.values.capacityBytes = Infinity;

    expect(await plans.undoEdit(plan.id)).toBe("Rename to A");
  });
});

test.each([
  ["one value", 3],
  ["several chunks", 1000],
])(
  "killing the app at each write of a plan stored in %s leaves the old or the new plan",
  async (_title, rowCount) => {
    const rows = buildRows(rowCount, { fixtureName: "Long name ".repeat(15) });
    const storedNames = new Set();
    for (let writeIndex = 0, isKilled = true; isKilled; writeIndex++) {
      const { device, renamePlan } = await launchWithPlan({ name: "Old", rows });
      device.values.killAtWriteCount = device.values.writeCount + writeIndex;
      await renamePlan("New").catch(() => undefined);
      isKilled = device.values.writeCount === device.values.killAtWriteCount;

      const storedPlans = (await launchService(device.restart())).listPlans();
      expect(storedPlans.map((plan) => plan.rows)).toEqual([rows]);
      storedNames.add(storedPlans[0].name);
    }
    expect([...storedNames]).toEqual(["Old", "New"]);
  },
);

test.each([
  ["damaged", '{"schemaVersion":1,"data":{"id":'],
  ["from a newer version", '{"schemaVersion":2,"data":{}}'],
])("a stored plan that is %s is reported, and the others open", async (_title, text) => {
  const { device, plan } = await launchWithPlan();
  device.values.entries.set("plans/other", text);

  const plans = await launchService(device.restart());

  expect(plans.listPlans()).toEqual([plan]);
  expect(plans.listUnreadablePlanIds()).toEqual(["other"]);
});

describe("a remote plan", () => {
  test("is not applied over an edit that the sync has not seen", async () => {
    const { plans, plan, renamePlan } = await launchWithPlan();
    await renamePlan("Local");

    expect(await plans.applyRemotePlan(plan.id, null, plan.updatedAt)).toBe(false);
    expect(plans.getPlan(plan.id).name).toBe("Local");
  });

  test("clears the undo history", async () => {
    const { plans, plan, renamePlan } = await launchWithPlan();
    await renamePlan("Local");
    await plans.applyRemotePlan(plan.id, { ...plan, name: "Remote" }, plans.getPlan(plan.id).updatedAt);

    expect(await plans.undoEdit(plan.id)).toBeNull();
  });
});
