import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/theme";

/** Whether a list and its detail sit side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}

/** Whether the keyboard would leave too little height for fixed bars, as on a phone held sideways. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < sizes.shortWindowHeight;
}

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletWidth;
}
