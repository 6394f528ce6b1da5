import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { describeLayoutDifferences, type SwitchCount } from "../../../domain/dip/dipLayout";
import { useAction } from "../../hooks/useAction";
import { useDialogs } from "../../hooks/useDialogs";
import { useDipLayout } from "../../hooks/useDipLayout";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { ChoiceChips } from "../controls/ChoiceChips";
import { SummaryRow } from "../controls/SummaryRow";
import { Icon } from "../Icon";
import { DipLayoutDialog } from "./DipLayoutDialog";

const SWITCH_COUNT_OPTIONS = [
  { value: 9, label: "9 switches" },
  { value: 10, label: "10 switches" },
] as const;

export function SwitchCountChips(): ReactElement {
  const { dipSettings } = useServices();
  const { switchCount } = useDipLayout();
  const setCount = useAction((count: SwitchCount) => dipSettings.setSwitchCount(count));
  return (
    <ChoiceChips<SwitchCount>
      label="Number of switches"
      options={SWITCH_COUNT_OPTIONS}
      value={switchCount}
      onChange={setCount.run}
      style={styles.chips}
    />
  );
}

export function DipLayoutRow(): ReactElement {
  const { showDialog } = useDialogs();
  const isStandard = describeLayoutDifferences(useDipLayout()).length === 0;
  return (
    <SummaryRow
      label="Switch layout"
      value={isStandard ? "Standard" : "Not standard"}
      valueTone={isStandard ? "textSecondary" : "accent"}
      onPress={() => showDialog((close) => <DipLayoutDialog onClose={() => close(null)} />)}
    />
  );
}

/** Goes directly above every bank of switches, so that a layout left over from another fixture is noticed. */
export function DipLayoutWarning(): ReactElement | null {
  const differences = describeLayoutDifferences(useDipLayout());
  if (differences.length === 0) return null;
  return (
    <View style={styles.warning}>
      <Icon name="alert-outline" size="md" tone="accent" />
      <AppText variant="captionStrong" tone="accent" style={styles.warningText}>
        {differences.join(" · ")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { justifyContent: "center" },
  warning: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  warningText: { flexShrink: 1 },
});
