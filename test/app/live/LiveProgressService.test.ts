import { getPlanTicks, LiveProgressService } from "../../../src/app/live/LiveProgressService";
import { PlanService } from "../../../src/app/plans/PlanService";
import { listPlanUnits } from "../../../src/domain/dmx/planUnits";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { FakeDevice } from "../../support/FakeDevice";
import { buildRow } from "../../support/planBuilders";
import { waitUntil } from "../../support/waitUntil";

const ROW = buildRow({ quantity: 2 });

async function launchServices(device) {
  const documents = new DocumentStorage(device.values, device.createId);
  const plans = new PlanService(device, documents);
  const live = new LiveProgressService(documents, plans);
  await Promise.all([plans.load(), live.load()]);
  return { plans, live };
}

async function tickFirstUnit() {
  const device = new FakeDevice();
  const { plans, live } = await launchServices(device);
  const { id: planId } = await plans.createPlan("Main stage");
  await plans.editPlan(planId, "Add row", (plan) => ({ ...plan, rows: [ROW] }));
  await live.selectPlan(planId);
  await live.setUnitTicked(planId, listPlanUnits([ROW])[0], true);
  return { device, plans, live, planId };
}

function countTicks(live, planId) {
  return Object.keys(getPlanTicks(live.progress.getSnapshot(), planId)).length;
}

describe("LiveProgressService", () => {
  it("keeps ticks across a restart", async () => {
    const { device, planId } = await tickFirstUnit();
    const { live } = await launchServices(device.restart());
    expect(countTicks(live, planId)).toBe(1);
  });

  it("reopens the same plan after a restart", async () => {
    const { device, planId } = await tickFirstUnit();
    const { live } = await launchServices(device.restart());
    expect(live.selection.getSnapshot()).toEqual({ source: "plan", planId });
  });

  it("does not restore a tick when the unit returns to its old address", async () => {
    const { plans, live, planId } = await tickFirstUnit();
    await plans.editPlan(planId, "Move row", (plan) => ({ ...plan, rows: [{ ...ROW, startAddress: 101 }] }));
    await waitUntil(live.progress, () => countTicks(live, planId) === 0);
    await plans.undoEdit(planId);
    expect(countTicks(live, planId)).toBe(0);
  });

  it("removes the progress of a deleted plan from storage", async () => {
    const { device, plans, live, planId } = await tickFirstUnit();
    await plans.deletePlan(planId);
    await waitUntil(live.progress, () => countTicks(live, planId) === 0);
    expect(await device.values.getKeys()).not.toContain(`liveProgress/${planId}`);
  });

  it("keeps the progress of a plan that a newer version wrote", async () => {
    const { device, planId } = await tickFirstUnit();
    device.values.entries.set(`plans/${planId}`, JSON.stringify({ schemaVersion: 99, data: {} }));
    const { live } = await launchServices(device.restart());
    await live.clearTicks("another-plan");
    expect(countTicks(live, planId)).toBe(1);
  });
});
