import { act, renderHook } from "@testing-library/react-native";
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from "../../../src/ui/hooks/useDebouncedValue";

jest.useFakeTimers();

test.each([
  [149, ""],
  [150, "mac"],
])("%i ms after the last keystroke the search text is %j", (elapsedMs, expectedText) => {
  const { result, rerender } = renderHook((text: string) => useDebouncedValue(text, SEARCH_DEBOUNCE_MS), {
    initialProps: "",
  });
  rerender("ma");
  act(() => jest.advanceTimersByTime(100));
  rerender("mac");

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expectedText);
});
