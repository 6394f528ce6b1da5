import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RESEND_DELAY_SECONDS } from "../../../../src/ui/screens/account/SignInCodeScreen";
import { AccountDevice, OWNER_EMAIL } from "../../../support/AccountDevice";
import { FakeAccountServer, VALID_CODE } from "../../../support/FakeAccountServer";
import { renderApp } from "../../../support/renderApp";
import { createJsonResponse, dropConnection } from "../../../support/responses";

let server: FakeAccountServer;
beforeEach(() => {
  server = new FakeAccountServer();
});
afterEach(() => jest.useRealTimers());

async function submitEmail(email = OWNER_EMAIL) {
  const app = await AccountDevice.launch(server);
  const { user } = await renderApp({ services: app.services, route: { name: "SignIn" } });
  await user.paste(screen.getByLabelText("E-mail address"), email);
  await user.press(screen.getByRole("button", { name: "Sign in" }));
  return { app, user };
}

test("a malformed address is reported beside the field", async () => {
  await submitEmail("owner@");
  expect(await screen.findByText("Enter an e-mail address like name@example.com.")).toBeVisible();
});

test("an unreachable server is reported beside the field", async () => {
  server.interceptors.set("POST /auth/code", dropConnection);
  await submitEmail();
  expect(await screen.findByText(/Can't reach Rigbook/)).toBeVisible();
});

test("a rate limit says how long to wait", async () => {
  const refusal = { code: "too_many_requests", message: "", details: { retryAfterSeconds: 700 } };
  server.interceptors.set("POST /auth/code", async () => createJsonResponse(refusal, 429));
  await submitEmail();
  expect(await screen.findByText("Too many attempts. Try again in 12 minutes.")).toBeVisible();
});

test("pasting the e-mail's text signs in", async () => {
  const { app } = await submitEmail();
  // `user.paste` would blur the field after signing in has unmounted it.
  fireEvent.changeText(await screen.findByLabelText("Six-digit code"), `Your sign-in code is ${VALID_CODE}`);
  await waitFor(() => expect(app.user?.email).toBe(OWNER_EMAIL));
});

test("an incorrect code says how many tries are left", async () => {
  const { user } = await submitEmail();
  await user.paste(await screen.findByLabelText("Six-digit code"), "000000");
  expect(await screen.findByText("That code isn't right. You have 4 tries left.")).toBeVisible();
});

test("a new code can be requested after the countdown", async () => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["setImmediate"] });
  const { app, user } = await submitEmail();
  expect(await screen.findByRole("button", { name: /^Send a new code in/ })).toBeDisabled();
  for (let second = 0; second < RESEND_DELAY_SECONDS; second++)
    await act(() => jest.advanceTimersByTimeAsync(1000));
  await user.press(screen.getByRole("button", { name: "Send a new code" }));
  await screen.findByText(/We sent a new code/);
  expect(app.device.requests.filter(({ url }) => url.endsWith("/auth/code"))).toHaveLength(2);
});

test("a refused token discards the text of an open form", async () => {
  const app = await AccountDevice.launch(server, OWNER_EMAIL);
  const { user } = await renderApp({ services: app.services, route: { name: "Support" } });
  await user.paste(screen.getByLabelText("Subject"), "Private");
  server.accountsByToken.clear();
  await act(() => app.sync());
  await screen.findByLabelText("E-mail address");
  expect(screen.queryByDisplayValue("Private", { includeHiddenElements: true })).toBeNull();
});

test("a refused token closes an open dialog", async () => {
  const app = await AccountDevice.launch(server, OWNER_EMAIL);
  const { user } = await renderApp({ services: app.services, route: { name: "Settings" } });
  await user.press(screen.getByRole("button", { name: /^Sign out/ }));
  await screen.findByText("Sign out?");
  server.accountsByToken.clear();
  await act(() => app.sync());
  expect(screen.queryByText("Sign out?")).toBeNull();
});

test("a refused token opens Sign-in with the address filled in", async () => {
  const app = await AccountDevice.launch(server, OWNER_EMAIL);
  await renderApp({ services: app.services });
  server.accountsByToken.clear();
  await act(() => app.sync());
  expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(OWNER_EMAIL);
});
