import type { ReactElement } from "react";
import { StyleSheet, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useIsShortWindow } from "../../hooks/useLayout";
import { sizes, spacing } from "../../theme/theme";

/** Leaves room for a field's error and for the page's footer above the keyboard. */
const KEYBOARD_CLEARANCE = 2.5 * sizes.buttonHeight;

/** Keeps the focused field clear of the keyboard. A FlashList with fields takes it as `renderScrollComponent`. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const clearance = useIsShortWindow() ? spacing.xl : KEYBOARD_CLEARANCE;
  return <KeyboardAwareScrollView bottomOffset={clearance} keyboardShouldPersistTaps="handled" {...props} />;
}

/** A FormScrollView with a column of readable width. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <FormScrollView
      {...props}
      contentContainerStyle={[layoutStyles.readableColumn, styles.content, contentContainerStyle]}
    />
  );
}

export const layoutStyles = StyleSheet.create({
  readableColumn: { width: "100%", maxWidth: sizes.readableWidth, alignSelf: "center" },
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xl },
});
