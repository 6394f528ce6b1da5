import { render, screen, userEvent } from "@testing-library/react-native";
import { Text } from "react-native";
import { ScreenErrorBoundary } from "../../../src/ui/components/feedback/ScreenErrorBoundary";

test("a screen that failed to render is shown again on retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const loadTitle = jest.fn(() => {
    throw new Error("Rendering failed");
  });
  const Title = () => <Text>{loadTitle()}</Text>;
  render(
    <ScreenErrorBoundary>
      <Title />
    </ScreenErrorBoundary>,
  );
  loadTitle.mockReturnValue("Main stage");
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  expect(await screen.findByText("Main stage")).toBeOnTheScreen();
});
