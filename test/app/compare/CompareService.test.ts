import { CompareService } from "../../../src/app/compare/CompareService";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { buildFixture } from "../../support/compareBuilders";
import { FakeDevice } from "../../support/FakeDevice";

async function createService(names, device = new FakeDevice()) {
  const service = new CompareService(new DocumentStorage(device.values, device.createId));
  await service.load();
  for (const name of names) await service.addFixture(buildFixture(name));
  return service;
}

function listNames(service) {
  return service.state.getSnapshot().fixtures.map((fixture) => fixture.name);
}

describe("CompareService", () => {
  it("keeps the set across a restart", async () => {
    const device = new FakeDevice();
    await createService(["A", "B"], device);
    expect(listNames(await createService([], device.restart()))).toEqual(["A", "B"]);
  });

  it("holds a fixture once", async () => {
    expect(listNames(await createService(["A", "A"]))).toEqual(["A"]);
  });

  it("refuses a fifth fixture", async () => {
    const service = await createService(["A", "B", "C", "D"]);
    expect(await service.addFixture(buildFixture("E"))).toBe(false);
    expect(listNames(service)).toEqual(["A", "B", "C", "D"]);
  });

  it("puts a replacement in the same column", async () => {
    const service = await createService(["A", "B", "C", "D"]);
    await service.replaceFixture("fixture-B", buildFixture("E"));
    expect(listNames(service)).toEqual(["A", "E", "C", "D"]);
  });

  it("moves a fixture to the first column", async () => {
    const service = await createService(["A", "B", "C"]);
    await service.moveFixtureToFront("fixture-C");
    expect(listNames(service)).toEqual(["C", "A", "B"]);
  });

  it("forgets the selected mode of a removed fixture", async () => {
    const service = await createService(["A", "B"]);
    await service.selectMode("fixture-A", "mode-Standard");
    await service.removeFixture("fixture-A");
    expect(service.state.getSnapshot().modeIdsByFixtureId).toEqual({});
  });

  it("keeps the set when storage is full", async () => {
    const device = new FakeDevice();
    const service = await createService(["A"], device);
    device.values.capacityBytes = device.values.usedBytes;
    await expect(service.addFixture(buildFixture("B"))).rejects.toThrow();
    expect(listNames(service)).toEqual(["A"]);
  });
});
