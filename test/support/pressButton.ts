import { screen, userEvent } from "@testing-library/react-native";

export function findButton(name: string | RegExp, role = "button") {
  return screen.findByRole(role, { name });
}

/** Waits for the control with this accessible name, then presses it. */
export async function pressButton(name: string | RegExp, role = "button") {
  await userEvent.press(await findButton(name, role));
}
