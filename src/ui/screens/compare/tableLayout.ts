import { StyleSheet } from "react-native";
import { useIsTablet } from "../../hooks/useLayout";
import { spacing } from "../../theme/theme";

const TABLET_LABEL_WIDTH = 160;
const MAX_COLUMN_WIDTH = 260;

/** Keeps few columns close enough together to read across on a tablet. */
export function getMaxTableWidth(columnCount: number): number {
  return TABLET_LABEL_WIDTH + columnCount * MAX_COLUMN_WIDTH;
}

/** Returns the width of the label column. It is 0 on a phone, where each label sits above its values. */
export function useLabelWidth(): number {
  return useIsTablet() ? TABLET_LABEL_WIDTH : 0;
}

/** Whether `columnCount` columns need the smaller text size. */
export function useIsCrowded(columnCount: number): boolean {
  return !useIsTablet() && columnCount > 2;
}

/** Shared by the header and the rows, so that their columns align. */
export const tableStyles = StyleSheet.create({
  columns: { flexDirection: "row", paddingHorizontal: spacing.sm },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
});
