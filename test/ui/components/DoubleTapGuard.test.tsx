import { act, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS, DoubleTapGuard } from "../../../src/ui/components/controls/DoubleTapGuard";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the guard covers its parent during the double tap interval", () => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS - 1));

  expect(screen.root).toHaveStyle(StyleSheet.absoluteFill);
});

test("the guard is removed after the double tap interval", () => {
  render(<DoubleTapGuard />);

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));

  expect(screen.toJSON()).toBeNull();
});
