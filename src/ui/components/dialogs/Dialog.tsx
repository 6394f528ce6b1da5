import type { ReactElement, ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "../../hooks/useBackButton";
import { useIsShortWindow, useIsTablet } from "../../hooks/useLayout";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { IconButton } from "../controls/IconButton";

interface DialogProps {
  readonly title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  readonly onDismiss: () => void;
  /** Takes the full height and does not scroll or pad `children`, which then hold their own list. */
  readonly isFullHeight?: boolean;
  /** RaisedButtons, each with `actionBarStyles.button`. */
  readonly actions?: ReactNode;
  readonly children?: ReactNode;
}

/** A bottom sheet on a phone and a centred card on a tablet. Show it with `useDialogs().showDialog`. */
export function Dialog({ title, onDismiss, isFullHeight, actions, children }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isShortWindow = useIsShortWindow();
  const hasScrollingActions = isShortWindow && !isFullHeight;
  const actionRow = actions && <View style={styles.actions}>{actions}</View>;
  useBackButton(onDismiss);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
      <View
        style={[
          styles.frame,
          isTablet && styles.centredFrame,
          isShortWindow && styles.shortFrame,
          { marginTop: top, marginBottom: isTablet ? bottom : 0 },
        ]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isTablet ? styles.card : { paddingBottom: bottom },
            isFullHeight && styles.fill,
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" numberOfLines={3} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" tone="textSecondary" onPress={onDismiss} />
          </View>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.content}>{children}</View>
              {hasScrollingActions && actionRow}
            </ScrollView>
          )}
          {!hasScrollingActions && actionRow}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.backdrop },
  frame: { flex: 1, justifyContent: "flex-end", paddingTop: spacing.xl, pointerEvents: "box-none" },
  centredFrame: { alignItems: "center", justifyContent: "center", paddingBottom: spacing.xl },
  shortFrame: { paddingTop: spacing.xs, paddingBottom: 0 },
  sheet: {
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.background,
  },
  card: { width: sizes.dialogWidth, maxHeight: 820, borderRadius: radii.dialog },
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.xs, paddingLeft: spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: { flexDirection: "row", gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
});
