import "../../support/nativeModules";
import { fireEvent, render, screen } from "@testing-library/react-native";
import Pdf from "react-native-pdf";
import { NativePdfViewer } from "../../../src/device/native/NativePdfViewer";

// React Native's Jest mock of this function does not return a URI source as it is; the real one does.
jest.mock("react-native/Libraries/Image/resolveAssetSource", () => ({
  __esModule: true,
  default: (source) => source,
}));

function renderViewer() {
  const props = {
    uri: "file:///Application%20Support/media/manual.pdf",
    pageRequest: null,
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  render(<NativePdfViewer {...props} />);
  return props;
}

const getNativeView = () => screen.UNSAFE_getByType("RNPDFPdfView");

test("the native view receives the file's decoded path", () => {
  renderViewer();
  expect(getNativeView().props.path).toBe("/Application Support/media/manual.pdf");
});

test.each([
  ["loadComplete|48|595|842|[]", "onLoad", [48]],
  ["pageChanged|7|48", "onPageChange", [7]],
  ["error|Load pdf failed", "onError", []],
])("the native message %s calls %s", (message, callbackName, expectedArguments) => {
  const props = renderViewer();
  fireEvent(getNativeView(), "change", { nativeEvent: { message } });
  expect(props[callbackName]).toHaveBeenCalledWith(...expectedArguments);
});

test("a repeated request for a page jumps to it again", () => {
  const setPage = jest.spyOn(Pdf.prototype, "setPage");
  const props = renderViewer();
  screen.rerender(<NativePdfViewer {...props} pageRequest={{ page: 12 }} />);
  screen.rerender(<NativePdfViewer {...props} pageRequest={{ page: 12 }} />);
  expect(setPage.mock.calls).toEqual([[12], [12]]);
});
