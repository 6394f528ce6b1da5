import { createServices, type Services } from "../../src/app/createServices";
import { getPlanTicks } from "../../src/app/live/LiveProgressService";
import { listPlanUnits } from "../../src/domain/dmx/planUnits";
import { isUnitTicked } from "../../src/domain/live/unitTicks";
import { createFrozenDevice } from "../support/formatData";
import { waitUntil } from "../support/waitUntil";

let app: Services;

beforeAll(async () => {
  app = await createServices(createFrozenDevice(1));
  await Promise.all([app.live.load(), app.favourites.load()]);
  await waitUntil(app.inventory.state, ({ status }) => status === "ready");
});

function findSummary(name: string) {
  const { entries } = app.catalogue.state.getSnapshot().index!;
  return entries.find(({ summary }) => summary.name === name)!.summary;
}

test("nothing is unreadable", () => {
  expect(app.documents.unreadableDocuments.getSnapshot()).toEqual([]);
});

test("the user is signed in", () => {
  expect(app.session.getSnapshot().user?.email).toBe("owner@example.com");
});

test.each(["MAC Aura", "ColorSource PAR", "Sharpy"])("%s opens offline with its channels", async (name) => {
  const { id, footprints } = findSummary(name);
  const { modes } = await app.catalogue.loadFixture(id);
  expect(new Set(modes.map(({ channels }) => channels.length))).toEqual(new Set(footprints));
});

test("a photo is cached", async () => {
  const { media } = await app.catalogue.loadFixture(findSummary("ColorSource PAR").id);
  const photo = media.find(({ kind }) => kind === "photo")!;
  expect(app.media.getLocalUri(photo.fileKey!)).not.toBeNull();
});

test("the favourites are listed", () => {
  const favourites = [...app.favourites.state.getSnapshot().recordsById.values()];
  expect(favourites.map(({ fixture }) => fixture.name).sort()).toEqual(["MAC Aura", "Sharpy"]);
});

test("the recents keep their order", () => {
  expect(app.recents.state.getSnapshot()).toMatchObject([
    { fixture: { name: "Sharpy" } },
    { fixture: { name: "MAC Aura" } },
  ]);
});

test("the compare set keeps its columns and mode", () => {
  expect(app.compare.state.getSnapshot()).toMatchObject({
    fixtures: [{ name: "MAC Aura" }, { name: "Sharpy" }],
    modeIdsByFixtureId: { [findSummary("MAC Aura").id]: expect.any(String) },
  });
});

test("the units are imperial", () => {
  expect(app.preferences.state.getSnapshot().unitSystem).toBe("imperial");
});

test("the DIP settings are kept", () => {
  expect(app.dipSettings.state.getSnapshot()).toMatchObject({ layout: { isOnDown: true }, stepSize: 16 });
});

test("the plans keep their rows", () => {
  const row = { quantity: 4, universe: 2, startAddress: 101, position: "LX1", firstFixtureNumber: 11 };
  expect(app.plans.listPlans()).toMatchObject([
    { name: "Gala", rows: [{ ...row, fixtureName: "Sharpy", isLocked: true }] },
    { name: "Tour", rows: [{ ...row, fixtureName: "MAC Aura", isLocked: true }] },
  ]);
});

test("Live resumes its plan with the first unit ticked", () => {
  const plan = app.plans.getPlan(app.live.selection.getSnapshot().planId!)!;
  const ticks = getPlanTicks(app.live.progress.getSnapshot(), plan.id);
  expect(listPlanUnits(plan.rows).map((unit) => isUnitTicked(ticks, unit))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

test("the company keeps its members and invite", () => {
  expect(app.companies.state.getSnapshot().selectedCompany).toMatchObject({
    name: "Example Hire",
    members: [{ email: "owner@example.com" }, { email: "member@example.com" }],
    invites: [{ email: "invited@example.com" }],
  });
});

test("the inventory shows the queued edits over the server's rows", () => {
  const { view } = app.inventory.state.getSnapshot();
  const listQuantities = (name: string) =>
    view.listLocationRows(view.findLocationByName(name)!.id).map(({ quantity }) => quantity);
  expect([
    listQuantities("Warehouse"),
    listQuantities("Van").sort(),
    listQuantities("Lager München"),
  ]).toEqual([[9], [2, 3], []]);
});

test("the conflict notice is kept", () => {
  expect(app.inventory.state.getSnapshot().conflicts).toMatchObject([
    { type: "overwritten", winner: { quantity: 12 }, loser: { quantity: 11 } },
  ]);
});

test("five queued writes, one plan and one favourite wait for upload", () => {
  expect(app.sync.pendingCount.getSnapshot()).toBe(7);
});
