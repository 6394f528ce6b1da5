import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/theme";

/** Whether a list and its detail sit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}
