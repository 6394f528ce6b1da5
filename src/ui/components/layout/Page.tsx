import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsShortWindow } from "../../hooks/useLayout";
import { colours, fonts, sizes, spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { IconButton } from "../controls/IconButton";
import { ActionBar } from "./ActionBar";
import { InsetBoundary } from "./InsetBoundary";

interface PageProps {
  readonly title: string;
  readonly subtitle?: string;
  /** IconButtons at the right of the header. */
  readonly headerActions?: ReactNode;
  /** The buttons of an ActionBar, which stays above the keyboard unless the window is short. */
  readonly footer?: ReactNode;
  /** True in the detail pane of a SplitView, where there is nothing to go back from. */
  readonly isPane?: boolean;
  readonly children: ReactNode;
}

/** The frame of every stack screen and detail pane: header, content and footer within the safe area. */
export function Page({ title, subtitle, headerActions, footer, isPane, children }: PageProps): ReactElement {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.page}>
      <View style={[!isPane && styles.headerBackground, { paddingTop: top }]}>
        <View style={[styles.header, isPane && styles.paneHeader]}>
          {!isPane && <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
          <AppText
            role="heading"
            variant={isPane ? "title" : "heading"}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
            {subtitle !== undefined && (
              <AppText variant="heading" tone="textSecondary" style={styles.subtitle}>
                {` · ${subtitle}`}
              </AppText>
            )}
          </AppText>
          {headerActions}
        </View>
      </View>
      <View style={[styles.content, !footer && { paddingBottom: bottom }]}>
        <InsetBoundary>{children}</InsetBoundary>
      </View>
      {footer && (
        <KeyboardStickyView enabled={!isShortWindow} offset={{ opened: Math.max(bottom - spacing.md, 0) }}>
          <ActionBar>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colours.background },
  headerBackground: { backgroundColor: colours.surface },
  header: { minHeight: sizes.headerHeight, flexDirection: "row", alignItems: "center", padding: spacing.xs },
  paneHeader: { paddingTop: spacing.md },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  subtitle: { fontFamily: fonts.regular },
  content: { flex: 1 },
});
