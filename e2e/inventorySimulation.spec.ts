import fc from "fast-check";
import type { TemporaryStack } from "../dev/stack/temporaryStack";
import { getCompanyParams } from "../src/app/company/fetchDirectory";
import { sumQuantities } from "../src/domain/inventory/inventory";
import { addMember, createCrew, findFixture, type HeadlessApp, signInHeadless } from "./support/headlessApp";
import { EDITS, EVENTS, SimulatedMember, type SimulationStep } from "./support/SimulatedMember";
import { expect, test } from "./support/test";

const STEP_COUNT = 300;
const YEAR_MS = 365 * 24 * 3_600_000;
const FIXTURE_NAMES = ["MAC Aura", "Sharpy", "ColorSource PAR"];
const STOCK = [
  ["Warehouse", "MAC Aura", 40],
  ["Warehouse", "Sharpy", 24],
  ["Van", "ColorSource PAR", 36],
] as const;

/** Runs seeded random `edits` and network faults on three devices, and then lets each of them sync. */
async function runSimulation(
  stack: TemporaryStack,
  seed: number,
  edits: readonly SimulationStep["action"][],
) {
  const { owner, member, companyId } = await createCrew(stack, STOCK);
  const freelancer = await signInHeadless(stack, "Freelancer");
  freelancer.device.clockSkewMs = YEAR_MS;
  await addMember(owner, freelancer);
  const fixtures = await Promise.all(FIXTURE_NAMES.map((name) => findFixture(owner, name)));
  const members = [owner, member, freelancer].map((app) => new SimulatedMember(app, fixtures));

  const choice = fc.nat(49);
  const arbitraryStep = fc.record({
    memberIndex: fc.nat(2),
    action: fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...edits) },
      { weight: 1, arbitrary: fc.constantFrom(...EVENTS) },
    ),
    choices: fc.tuple(choice, choice, choice),
  });
  for (const step of fc.sample(arbitraryStep, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await members[step.memberIndex].performStep(step);
  }

  // The first round uploads; the second reads what the others uploaded.
  for (const simulated of [...members, ...members]) await simulated.connect();
  return { members, companyId };
}

function readInventory(simulated: SimulatedMember) {
  const { pendingCount } = simulated.app.writeQueue.state.getSnapshot();
  return { pendingCount, locations: simulated.getView().getLocations(), rows: simulated.listRows() };
}

/** What a device that has never seen the company downloads. */
async function readServerInventory(stack: TemporaryStack, owner: HeadlessApp) {
  const newcomer = await signInHeadless(stack, "Newcomer");
  await addMember(owner, newcomer);
  return readInventory(new SimulatedMember(newcomer, []));
}

async function listHistoryOperationIds({ api }: HeadlessApp, companyId: string) {
  const operationIds: string[] = [];
  let before: number | undefined;
  do {
    const params = { ...getCompanyParams(companyId), query: { before, limit: 500 } };
    const page = await api.send((http) => http.GET("/companies/{companyId}/inventory/history", { params }));
    operationIds.push(...page.entries.map(({ operationId }) => operationId));
    before = page.nextCursor ?? undefined;
  } while (before !== undefined);
  return operationIds;
}

for (const seed of [1, 2, 3]) {
  test(`three devices with random edits and faults converge with every write in the history (seed ${seed})`, async ({
    stack,
  }) => {
    const { members, companyId } = await runSimulation(stack, seed, [
      ...EDITS,
      "add",
      "step",
      "count",
      "move",
    ]);

    const expected = await readServerInventory(stack, members[0].app);
    expect(members.map(readInventory)).toEqual([expected, expected, expected]);

    const recordedIds = new Set([
      ...(await listHistoryOperationIds(members[0].app, companyId)),
      ...members.flatMap((simulated) => simulated.listFailedOperationIds()),
    ]);
    const edits = members.flatMap(({ storedEditsByKey }) => [...storedEditsByKey.values()]);
    expect(edits.length).toBeGreaterThan(STEP_COUNT / 5);
    expect(edits.filter(({ operationId }) => !recordedIds.has(operationId)).map(({ edit }) => edit)).toEqual(
      [],
    );
  });

  test(`random moves and faults neither create nor lose a unit (seed ${seed})`, async ({ stack }) => {
    const { members } = await runSimulation(stack, seed, [
      "move",
      "move",
      "move",
      "addLocation",
      "deleteLocation",
    ]);
    expect(members.map((simulated) => sumQuantities(simulated.listRows()))).toEqual([100, 100, 100]);
  });
}
