import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colours, radii } from "../../theme/theme";
import { SummaryRow } from "./SummaryRow";

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it can be hit with gloves. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <SummaryRow
      label={label}
      description={description}
      toggle={{ role: "switch", isChecked: value }}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

/** The drawing of a switch, for a row that is itself the control. */
export function SwitchIndicator({ isOn }: { readonly isOn: boolean }): ReactElement {
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderWidth: 1,
    borderColor: colours.inputBorder,
    borderRadius: radii.pill,
  },
  trackOn: { alignItems: "flex-end", borderColor: colours.accent, backgroundColor: colours.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colours.textSecondary },
  thumbOn: { backgroundColor: colours.background },
});
