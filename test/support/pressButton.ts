import { screen, userEvent } from "@testing-library/react-native";

/** Waits for the control with this accessible name, then presses it. */
export async function pressButton(name: string | RegExp, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}
