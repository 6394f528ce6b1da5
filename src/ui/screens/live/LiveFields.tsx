import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatAddress } from "../../../domain/dmx/address";
import { type LiveField, stepLiveField } from "../../../domain/live/liveCalculation";
import { Chip } from "../../components/controls/Chip";
import { StepperField } from "../../components/controls/StepperField";
import { TextButton } from "../../components/controls/TextButton";
import { spacing } from "../../theme/theme";
import type { LiveCalculatorState } from "./useLiveCalculator";

export function LiveFields({ calculator }: { readonly calculator: LiveCalculatorState }): ReactElement {
  const { input, errors, pickedMode, suggestedStart } = calculator;

  const renderField = (field: LiveField, label: string, hint: string): ReactElement => (
    <StepperField
      variant="row"
      label={label}
      hint={hint}
      text={input[field]}
      error={errors[field]}
      onChangeText={(text) => calculator.setField(field, text)}
      canStep={(direction) => stepLiveField(input, field, direction) !== null}
      onStep={(direction) => calculator.stepField(field, direction)}
    />
  );

  return (
    <View style={styles.fields}>
      {renderField("footprint", "Footprint", "Channels")}
      {renderField("startAddress", "Start address", "First unit")}
      {suggestedStart && (
        <TextButton
          label={`Start at ${formatAddress(suggestedStart)} instead`}
          onPress={() => calculator.setStart(suggestedStart)}
        />
      )}
      {renderField("count", "Count", "Units")}
      <View style={styles.chips}>
        <View style={styles.fixtureChip}>
          <Chip
            label={pickedMode ? `${pickedMode.fixtureName} · ${pickedMode.modeName}` : "Pick a fixture"}
            isSelected={pickedMode !== null}
            trailingIcon="chevron-down"
            onPress={calculator.pickMode}
          />
        </View>
        <Chip
          label={`Universe ${input.universe}`}
          trailingIcon="chevron-down"
          onPress={calculator.editUniverse}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm },
  chips: { flexDirection: "row", gap: spacing.sm },
  fixtureChip: { flexShrink: 1 },
});
