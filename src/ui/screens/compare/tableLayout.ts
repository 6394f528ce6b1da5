import { StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

export type CompareView = "overview" | "channels";

const TABLET_LABEL_WIDTH = 150;
const CHANNEL_LABEL_WIDTH = 36;

/** Returns the width of the label column; 0 puts each label above its values, which leaves a phone's width to them. */
export function getLabelWidth(view: CompareView, isTablet: boolean): number {
  if (isTablet) return TABLET_LABEL_WIDTH;
  return view === "channels" ? CHANNEL_LABEL_WIDTH : 0;
}

/** Shared by the header and the rows, so that their columns align. */
export const tableStyles = StyleSheet.create({
  columns: { flexDirection: "row", paddingHorizontal: spacing.sm },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
});
