import {
  COMPANY_ID,
  createStockedServer,
  launchCompany,
  launchCompanyThenDisconnect,
  relaunchCompany,
} from "../../support/company";
import { buildInvite, FakeCompanyServer } from "../../support/FakeCompanyServer";
import { createErrorResponse } from "../../support/responses";
import { storeSession, TEST_USER } from "../../support/signedInDevice";
import { waitUntil } from "../../support/waitUntil";

const getState = (app) => app.companies.state.getSnapshot();

function createServerWithTwoCompanies() {
  const server = createStockedServer();
  server.addCompany("Other Hire", "member").inventory.setRow("Store", "Wash", 1);
  return server;
}

describe("the cache", () => {
  test("a company and its members read offline after a restart", async () => {
    expect(getState(await relaunchCompany(await launchCompany())).selectedCompany).toMatchObject({
      name: "Test Hire",
      members: [{ displayName: "Owner" }, { displayName: "Member" }],
    });
  });

  test("switching company offline shows that company's inventory", async () => {
    const app = await relaunchCompany(await launchCompany(createServerWithTwoCompanies()));
    await app.companies.select("Other Hire");
    expect(app.getView().getOwnedQuantity("Wash")).toBe(1);
  });

  test("the selected company is remembered", async () => {
    const app = await launchCompany(createServerWithTwoCompanies());
    await app.companies.select("Other Hire");
    expect(getState(await relaunchCompany(app)).selectedCompany.id).toBe("Other Hire");
  });

  test("a list of companies that was read before one was created does not drop it", async () => {
    const app = await launchCompany(new FakeCompanyServer());
    let creation;
    app.device.handleRequest = async (request) => {
      const response = await app.server.handleRequest(request);
      if (request.method === "GET" && request.url.endsWith("/companies") && !creation) {
        creation = app.companies.create("new", "New Hire");
        await waitUntil(app.companies.state, ({ companies }) => companies.length === 1);
      }
      return response;
    };
    await app.companies.refresh();
    await creation;
    expect(getState(app)).toMatchObject({ companies: [{ name: "New Hire" }], removalNotices: [] });
  });
});

describe("a removed member", () => {
  async function launchAfterRemoval() {
    const app = await launchCompanyThenDisconnect(createServerWithTwoCompanies());
    await app.inventoryEdits.stepQuantity(app.getRow(), 1);
    app.server.companiesById.delete(COMPANY_ID);
    await app.reconnect();
    return app;
  }

  test("keeps none of the company's rows or queued edits", async () => {
    const app = await launchAfterRemoval();
    expect([...app.listKeys(COMPANY_ID), ...app.listKeys("queue/")]).toEqual([]);
  });

  test("is told once, with the number of discarded edits", async () => {
    expect(getState(await launchAfterRemoval()).removalNotices).toEqual([
      { companyId: COMPANY_ID, companyName: "Test Hire", discardedChangeCount: 1 },
    ]);
  });

  test("keeps their other company", async () => {
    expect((await launchAfterRemoval()).getView().getOwnedQuantity("Wash")).toBe(1);
  });

  test("gets the inventory back on joining again", async () => {
    const app = await launchAfterRemoval();
    app.server.companiesById.set(COMPANY_ID, app.serverCompany);
    await app.requestSync();
    await app.companies.select(COMPANY_ID);
    expect(app.getRow().quantity).toBe(10);
  });

  test("loses the company on any request that answers 403", async () => {
    const app = await launchCompany();
    app.server.companiesById.delete(COMPANY_ID);
    await app.inventory.pull();
    expect(getState(app).companies).toEqual([]);
  });
});

describe("leaving", () => {
  test("uploads pending edits first", async () => {
    const app = await launchCompany(createStockedServer("member"));
    await app.inventoryEdits.stepQuantity(app.getRow(), 1);
    await app.companies.leave(COMPANY_ID);
    expect(app.serverInventory.getQuantity("Warehouse", "Wash")).toBe(11);
  });

  test("drops the company without a removal notice", async () => {
    const app = await launchCompany(createStockedServer("member"));
    await app.companies.leave(COMPANY_ID);
    expect(getState(app)).toMatchObject({ companies: [], removalNotices: [] });
  });
});

describe("owners", () => {
  test("transferring ownership makes the user a member", async () => {
    const app = await launchCompany();
    await app.members.transferOwnership(COMPANY_ID, "member");
    expect(getState(app).selectedCompany.role).toBe("member");
  });

  test("an owner who was demoted keeps the company and learns the new role", async () => {
    const app = await launchCompany();
    app.serverCompany.members[0].role = "member";
    app.device.handleRequest = async (request) =>
      request.method === "PATCH"
        ? createErrorResponse(403, "owner_required")
        : app.server.handleRequest(request);
    await expect(app.companies.rename(COMPANY_ID, "Renamed")).rejects.toMatchObject({ kind: "refused" });
    expect(getState(app).selectedCompany).toMatchObject({ name: "Test Hire", role: "member" });
  });
});

describe("invites", () => {
  test("an invite made offline is sent on reconnecting after a restart", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.invites.invite(COMPANY_ID, "crew@example.com");
    const relaunched = await relaunchCompany(app, { isConnected: true });
    expect(getState(relaunched).selectedCompany.invites).toMatchObject([{ email: "crew@example.com" }]);
  });

  test("accepting an invitation selects its company", async () => {
    const server = createStockedServer();
    server.invitations = [buildInvite(TEST_USER.email)];
    const app = await launchCompany(server);
    await app.invites.accept(server.invitations[0].id);
    expect(getState(app)).toMatchObject({ selectedCompany: { name: "Other Hire" }, invitations: [] });
  });
});

describe("accounts", () => {
  test("signing out leaves no company data or queued edit on the device", async () => {
    const app = await launchCompanyThenDisconnect();
    await app.inventoryEdits.stepQuantity(app.getRow(), 1);
    await app.session.signOut();
    expect([...app.listKeys("companies/"), ...app.listKeys("queue/")]).toEqual([]);
  });

  test("another account on the device sees none of the first one's companies", async () => {
    const app = await launchCompanyThenDisconnect();
    await storeSession(app.device, { id: "other", email: "other@example.com", displayName: "Other" });
    expect(getState(await relaunchCompany(app)).companies).toEqual([]);
  });
});
