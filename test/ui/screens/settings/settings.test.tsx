import { screen, waitFor } from "@testing-library/react-native";
import type { TextExport } from "../../../../src/device/adapters";
import { formatDateTime } from "../../../../src/domain/format/dates";
import { AccountDevice, OWNER_EMAIL } from "../../../support/AccountDevice";
import { FakeAccountServer } from "../../../support/FakeAccountServer";
import { pressButton } from "../../../support/pressButton";
import { renderApp } from "../../../support/renderApp";
import { createJsonResponse } from "../../../support/responses";

let server: FakeAccountServer;
let app: AccountDevice;

beforeEach(async () => {
  server = new FakeAccountServer();
  app = await AccountDevice.launch(server, OWNER_EMAIL);
});

function openScreen(name: "Settings" | "Support" | "DataCredits", params?: object) {
  return renderApp({ services: app.services, route: { name, params } });
}

async function exportData() {
  await openScreen("Settings");
  await pressButton(/^Export my data/);
  await waitFor(() => expect(app.device.sharedFiles).toHaveLength(1));
  return JSON.parse((app.device.sharedFiles[0] as TextExport).text);
}

test("the display name can be changed", async () => {
  const { user } = await openScreen("Settings");
  await pressButton("Edit display name");
  await user.paste(await screen.findByLabelText("Your name"), "Chief LX");
  await pressButton("Save");
  expect(await screen.findByText("Chief LX")).toBeVisible();
});

test("the sync section counts pending changes", async () => {
  app.device.setConnected(false);
  await app.createPlan("Tour");
  await app.addFavourite("Spot");
  await openScreen("Settings");
  expect(screen.getByText("2 changes")).toBeVisible();
});

test("the sync section shows the time of the last sync", async () => {
  await openScreen("Settings");
  const syncTime = formatDateTime(app.services.sync.lastSyncAt.getSnapshot());
  expect(await screen.findByText(syncTime)).toBeVisible();
});

test("imperial units can be chosen", async () => {
  const { user } = await openScreen("Settings");
  await user.press(screen.getByRole("radio", { name: /^Imperial/ }));
  await waitFor(() => expect(app.services.preferences.state.getSnapshot().unitSystem).toBe("imperial"));
});

test("signing out warns about unsent changes", async () => {
  app.device.setConnected(false);
  await app.createPlan("Tour");
  await openScreen("Settings");
  await pressButton(/^Sign out/);
  expect(await screen.findByText("1 change not sent yet")).toBeVisible();
  expect(app.user).not.toBeNull();
});

test("a sole owner is told which company to hand over", async () => {
  const refusal = { code: "sole_owner", message: "", details: { companies: [{ name: "Example Hire" }] } };
  server.interceptors.set("DELETE /account", async () => createJsonResponse(refusal, 409));
  await openScreen("Settings");
  await pressButton("Delete account");
  await screen.findByText("Delete your account?");
  await pressButton("Delete account");
  expect(await screen.findByText(/You're the only owner of Example Hire/)).toBeVisible();
});

test("the export includes the account", async () => {
  expect((await exportData()).account.user.email).toBe(OWNER_EMAIL);
});

test("an offline export says that it holds only the device's data", async () => {
  app.device.setConnected(false);
  await exportData();
  expect(screen.getByText(/only what is on this device/)).toBeVisible();
});

test("without an account the export holds the device's plans", async () => {
  app = await AccountDevice.launch(server);
  await app.createPlan("Tour");
  expect(await exportData()).toMatchObject({ account: null, device: { plans: [{ name: "Tour" }] } });
});

test("the data credits link to each licence", async () => {
  await openScreen("DataCredits");
  await pressButton("Apache licence 2.0");
  expect(app.device.openedUrls).toEqual(["https://www.apache.org/licenses/LICENSE-2.0"]);
});

describe("the support form", () => {
  const ticket = { subject: "Missing manual", message: "Please add the manual." };

  test("sends a prefilled request", async () => {
    await openScreen("Support", ticket);
    await pressButton("Send");
    await waitFor(() =>
      expect([...server.getAccount(OWNER_EMAIL).ticketsById.values()]).toMatchObject([ticket]),
    );
  });

  test("reports an empty message beside the field", async () => {
    await openScreen("Support", { subject: ticket.subject });
    await pressButton("Send");
    expect(await screen.findByText("Tell us how we can help.")).toBeVisible();
  });

  test("lists a request that is queued offline", async () => {
    app.device.setConnected(false);
    await app.services.supportTickets.enqueue(ticket);
    await openScreen("Support");
    expect(screen.getByText(ticket.subject)).toBeVisible();
  });

  test("keeps the text when the request cannot be stored", async () => {
    app.device.values.capacityBytes = 0;
    await openScreen("Support", ticket);
    await pressButton("Send");
    await screen.findByText(/Couldn't save on this device/);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(ticket.message);
  });

  test("asks before discarding typed text", async () => {
    const { user } = await openScreen("Support");
    await user.paste(screen.getByLabelText("Message"), ticket.message);
    await pressButton("Back");
    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });
});
