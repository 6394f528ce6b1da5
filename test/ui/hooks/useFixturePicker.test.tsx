import { act, renderHook, screen } from "@testing-library/react-native";
import { loadAsync as loadFonts } from "expo-font";
import { DialogProvider } from "../../../src/ui/components/dialogs/DialogProvider";
import { ToastProvider } from "../../../src/ui/components/feedback/ToastProvider";
import { useFixturePicker } from "../../../src/ui/hooks/useFixturePicker";
import { ServicesContext } from "../../../src/ui/hooks/useServices";
import { FONT_ASSETS } from "../../../src/ui/theme/fontAssets";
import { launchCatalogue } from "../../support/catalogue";
import { pressButton } from "../../support/pressButton";

/** Opens the picker offline, with only Martin downloaded. */
async function openPicker(method) {
  const app = await launchCatalogue();
  await app.downloadBrand("Martin");
  app.device.setConnected(false);
  await loadFonts(FONT_ASSETS);
  const { result } = renderHook(useFixturePicker, {
    wrapper: ({ children }) => (
      <ServicesContext value={app}>
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </ServicesContext>
    ),
  });
  let pick;
  await act(async () => void (pick = result.current[method]()));
  return { pick };
}

test("a picked fixture comes with its modes", async () => {
  const { pick } = await openPicker("pickFixture");

  await pressButton(/MAC Aura/);

  expect((await pick).modes).toHaveLength(2);
});

test("a fixture with several modes asks for one", async () => {
  const { pick } = await openPicker("pickFixtureMode");

  await pressButton(/MAC Aura/);
  await pressButton("Extended, 25 ch");

  expect(await pick).toMatchObject({ fixture: { name: "MAC Aura" }, mode: { footprint: 25 } });
});

test("an online-only fixture explains why it cannot be picked offline", async () => {
  await openPicker("pickFixture");

  await pressButton(/Sharpy/);

  expect(await screen.findByText(/^Sharpy is online only/)).toBeOnTheScreen();
});

test("an online-only fixture's summary can be picked offline", async () => {
  const { pick } = await openPicker("pickFixtureSummary");

  await pressButton(/Sharpy/);

  expect((await pick).name).toBe("Sharpy");
});

test("closing the picker picks nothing", async () => {
  const { pick } = await openPicker("pickFixture");

  await pressButton("Close");

  expect(await pick).toBeNull();
});
