import { RecentService } from "../../../src/app/recents/RecentService";
import { DocumentStorage } from "../../../src/storage/DocumentStorage";
import { buildFixture } from "../../support/compareBuilders";
import { FakeDevice } from "../../support/FakeDevice";

async function launchRecents(device = new FakeDevice()) {
  const recents = new RecentService(device, new DocumentStorage(device.values, device.createId));
  await recents.load();
  const listNames = () => recents.state.getSnapshot().map(({ fixture }) => fixture.name);
  const viewFixtures = async (...names) => {
    for (const name of names) await recents.recordView(buildFixture(name, { id: name }));
  };
  return { device, recents, listNames, viewFixtures };
}

test("viewing a fixture again moves it to the front", async () => {
  const { listNames, viewFixtures } = await launchRecents();
  await viewFixtures("A", "B", "A");
  expect(listNames()).toEqual(["A", "B"]);
});

test("the 101st view drops the oldest", async () => {
  const { listNames, viewFixtures } = await launchRecents();
  const names = Array.from({ length: 101 }, (_, index) => `Fixture ${index}`);
  await viewFixtures(...names);
  expect(listNames()).toEqual(names.slice(1).reverse());
});

test("the history survives a restart", async () => {
  const { device, viewFixtures } = await launchRecents();
  await viewFixtures("A", "B");
  expect((await launchRecents(device.restart())).listNames()).toEqual(["B", "A"]);
});

test("a removed view can be put back at its index", async () => {
  const { recents, listNames, viewFixtures } = await launchRecents();
  await viewFixtures("A", "B", "C");
  const view = recents.state.getSnapshot()[1];
  await recents.removeView("B");
  await recents.insertView(view, 1);
  expect(listNames()).toEqual(["C", "B", "A"]);
});
