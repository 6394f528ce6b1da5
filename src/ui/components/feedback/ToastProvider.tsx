import { createContext, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useObservable } from "../../hooks/useObservable";
import { useRequiredContext } from "../../hooks/useRequiredContext";
import { useServices } from "../../hooks/useServices";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { IconButton } from "../controls/IconButton";
import { TextButton } from "../controls/TextButton";
import { Icon } from "../Icon";

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 8_000;
/** Clears an ActionBar. */
const BOTTOM_OFFSET = sizes.buttonHeight + 3 * spacing.md;

export interface Toast {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const ToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Returns the function that shows a brief message, replacing the current one. Null hides it. */
export function useToast(): (toast: Toast | null) => void {
  return useRequiredContext(ToastContext, "ToastProvider");
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const { bottom } = useSafeAreaInsets();
  // CompareBar lifts a tab's ActionBar by its own height.
  const compareBarHeight = useObservable(useServices().compare.state, ({ fixtures }) =>
    fixtures.length > 0 ? sizes.rowHeight : 0,
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom: bottom + compareBarHeight + BOTTOM_OFFSET }]}>
          <View style={[styles.toast, toast.isError && styles.errorToast]}>
            {toast.isError && <Icon name="alert-circle-outline" size="md" tone="error" />}
            <AppText role={toast.isError ? "alert" : "status"} style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action ? (
              <TextButton label={toast.action.label} tone="accent" onPress={runAction} />
            ) : (
              <IconButton icon="close" label="Dismiss message" tone="textSecondary" onPress={runAction} />
            )}
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    width: "100%",
    maxWidth: sizes.dialogWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
    boxShadow: `0 4px 16px ${colours.backdrop}`,
  },
  errorToast: { borderColor: colours.error },
  message: { flex: 1, paddingVertical: spacing.md },
});
