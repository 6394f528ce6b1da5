import { fireEvent, screen } from "@testing-library/react-native";
import { createServices } from "../../../../src/app/createServices";
import { renderApp } from "../../../support/renderApp";

function listOnSwitches() {
  return screen
    .queryAllByRole("switch", { checked: true, name: /^Switch \d+$/ })
    .map((element) => element.props.accessibilityLabel);
}

function typeAddress(text) {
  fireEvent.changeText(screen.getByLabelText("DMX address"), text);
}

describe("DIP Switch", () => {
  it("sets the switches from the address", async () => {
    await renderApp({ tab: "DIP" });
    typeAddress("37");
    expect(listOnSwitches()).toEqual(["Switch 1", "Switch 3", "Switch 6"]);
  });

  it("sets the address from the switches", async () => {
    const { user } = await renderApp({ tab: "DIP" });
    await user.press(screen.getByRole("switch", { name: "Switch 9" }));
    expect(screen.getByLabelText("DMX address")).toHaveDisplayValue("257");
  });

  it("plays a haptic effect when a switch is tapped", async () => {
    const { user, device } = await renderApp({ tab: "DIP" });
    await user.press(screen.getByRole("switch", { name: "Switch 2" }));
    expect(device.hapticEffects).toEqual(["selection"]);
  });

  it("notes the end of a universe for 600 on ten switches", async () => {
    const { user } = await renderApp({ tab: "DIP" });
    await user.press(screen.getByRole("radio", { name: "10 switches" }));
    typeAddress("600");
    expect(await screen.findByText("A DMX universe ends at 512.")).toBeOnTheScreen();
  });

  it("shows a remembered layout that is not standard", async () => {
    const { device, services } = await renderApp({ tab: "Saved" });
    screen.unmount();
    await services.dipSettings.setLayoutOption("isOnDown", true);
    await renderApp({ tab: "DIP", services: await createServices(device.restart()) });
    expect(screen.getByText("ON is down")).toBeOnTheScreen();
  });

  it("steps by the footprint of the unit that opened it", async () => {
    const { user } = await renderApp({
      route: { name: "DipSwitch", params: { address: 101, footprint: 20 } },
    });
    await user.press(screen.getByRole("button", { name: "Increase DMX address" }));
    expect(await screen.findByDisplayValue("121")).toBeOnTheScreen();
  });

  it("warns when a step reaches an address at which the unit does not fit", async () => {
    const { user } = await renderApp({
      route: { name: "DipSwitch", params: { address: 481, footprint: 20 } },
    });
    await user.press(screen.getByRole("button", { name: "Increase DMX address" }));
    expect(await screen.findByText(/^20 channels would end past 512/)).toBeOnTheScreen();
  });

  it("stops naming the unit once the address is changed", async () => {
    await renderApp({ route: { name: "DipSwitch", params: { address: 101, unitName: "Sharpy" } } });
    typeAddress("102");
    expect(screen.queryByText("Sharpy")).toBeNull();
  });

  it("says so when the layout cannot be saved", async () => {
    const { user, device } = await renderApp({ tab: "DIP" });
    device.values.capacityBytes = 0;
    await user.press(screen.getByRole("radio", { name: "10 switches" }));
    expect(await screen.findByText(/Couldn't save on this device/)).toBeOnTheScreen();
  });
});
