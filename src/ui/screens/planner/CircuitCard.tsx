import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatAmps, formatRowName } from "../../../domain/dmx/planLabels";
import type { Circuit } from "../../../domain/dmx/powerCircuits";
import { formatWatts } from "../../../domain/format/units";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Card } from "../../components/layout/Card";
import { spacing } from "../../theme/theme";
import { WarningLine } from "./WarningLine";

interface CircuitCardProps {
  readonly circuit: Circuit;
  readonly limitW: number;
}

export function CircuitCard({ circuit, limitW }: CircuitCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <AppText role="heading" variant="strong" style={styles.title}>
          Circuit {circuit.number}
        </AppText>
        <AppText variant="figureCaption" tone="textSecondary">
          {formatWatts(circuit.powerW)}
        </AppText>
        <AppText variant="figure" tone={circuit.isOverloaded ? "error" : "text"}>
          {formatAmps(circuit.amps)}
        </AppText>
      </View>
      <ProgressBar
        label={`Load on circuit ${circuit.number}`}
        progress={circuit.powerW / limitW}
        tone={circuit.isOverloaded ? "error" : "success"}
      />
      <AppText variant="caption" tone="textSecondary">
        {circuit.loads.map(({ row, unitCount }) => `${unitCount} × ${formatRowName(row)}`).join("\n")}
      </AppText>
      {circuit.isOverloaded && (
        <WarningLine message="This fixture alone is over the limit and needs a larger circuit" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: spacing.md },
  title: { flexGrow: 1 },
});
