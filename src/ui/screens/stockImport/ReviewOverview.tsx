import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatNumber } from "../../../domain/format/numbers";
import { formatList } from "../../../domain/format/text";
import { countFileRows } from "../../../domain/stockImport/importPlan";
import { AppText } from "../../components/AppText";
import { Notice } from "../../components/feedback/Notice";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { useIsWideLayout } from "../../hooks/useLayout";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import type { ReviewSection } from "./reviewSections";
import type { ImportPlan } from "./useImportPlan";

interface ReviewOverviewProps {
  readonly plan: ImportPlan;
  readonly sections: readonly ReviewSection[];
  readonly selectedTitle: string;
  readonly onSelect: (title: string) => void;
}

/** The file's progress, and the tabs of the review. */
export function ReviewOverview({
  plan,
  sections,
  selectedTitle,
  onSelect,
}: ReviewOverviewProps): ReactElement {
  const isWide = useIsWideLayout();
  const { fileName, sheetName, ignoredSheetNames, rows, problems } = plan.preview;
  const readyRowCount = countFileRows(plan.includedRows);
  const rowCount = rows.length + problems.length;
  return (
    <>
      <Card>
        <View style={styles.line}>
          <Icon name="file-table-outline" tone="link" />
          <View style={styles.texts}>
            <AppText variant="strong">{fileName}</AppText>
            <AppText variant="caption" tone="textSecondary">
              {`${formatNumber(readyRowCount)} of ${formatNumber(rowCount)} rows ready`}
            </AppText>
          </View>
        </View>
        <ProgressBar label="Rows ready" progress={readyRowCount / rowCount} />
      </Card>
      {ignoredSheetNames.length > 0 && (
        <Notice
          kind="warning"
          title={`Only the sheet “${sheetName}” is imported`}
          message={`To import ${formatList(ignoredSheetNames)}, save each as a file of its own.`}
        />
      )}
      <View role="tablist" style={styles.tabs}>
        {sections.map(({ title, icon, status, needsAttention }) => (
          <Pressable
            key={title}
            role="tab"
            aria-selected={title === selectedTitle}
            aria-label={`${title}, ${status}`}
            onPress={() => onSelect(title)}
            style={({ pressed }) => [
              styles.line,
              styles.tab,
              isWide && styles.wideTab,
              title === selectedTitle && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Icon name={icon} size="md" tone={needsAttention ? "accent" : "textSecondary"} />
            <View style={styles.texts}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="caption" tone={needsAttention ? "accent" : "textSecondary"}>
                {status}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  tabs: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tab: {
    minHeight: sizes.rowHeight,
    flexGrow: 1,
    flexBasis: "40%",
    padding: spacing.sm,
    borderWidth: 2,
    borderColor: colours.divider,
    borderRadius: radii.card,
  },
  wideTab: { flexBasis: "100%" },
  selected: { borderColor: colours.link, backgroundColor: colours.surface },
  pressed: { backgroundColor: colours.pressed },
});
