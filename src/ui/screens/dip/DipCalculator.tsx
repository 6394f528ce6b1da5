import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { getAddressNote, stepAddress } from "../../../domain/dip/dipAddressInput";
import {
  commitDipEntry,
  createDipEntry,
  readDipEntry,
  toggleEntrySwitch,
  typeAddress,
} from "../../../domain/dip/dipEntry";
import { footprintTextSchema } from "../../../domain/dmx/addressForms";
import { AppText } from "../../components/AppText";
import { StepperField } from "../../components/controls/StepperField";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { DipBank } from "../../components/dip/DipBank";
import { DipLayoutRow, DipLayoutWarning, SwitchCountChips } from "../../components/dip/DipLayoutControls";
import { DipSummary } from "../../components/dip/DipSummary";
import { Notice } from "../../components/feedback/Notice";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { useDialogs } from "../../hooks/useDialogs";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";

interface DipCalculatorProps {
  readonly initialAddress: number;
  /** Names the unit at `initialAddress`; hidden at any other address. */
  readonly unitLabel?: string;
  /** Overrides the remembered step size until the user sets another. */
  readonly footprint?: number;
}

/** The address field and the switches, each of which updates the other. */
export function DipCalculator({ initialAddress, unitLabel, footprint }: DipCalculatorProps): ReactElement {
  const { dipSettings, device } = useServices();
  const { promptValue } = useDialogs();
  const { layout, stepSize: rememberedStepSize } = useObservable(dipSettings.state);
  const [entry, setEntry] = useState(() => createDipEntry(initialAddress));
  const [stepSizeOverride, setStepSizeOverride] = useState(footprint);
  const stepSize = stepSizeOverride ?? rememberedStepSize;
  const { text, onSwitches, address, error, isRejected } = readDipEntry(entry, layout);
  const note = address === null || isRejected ? null : getAddressNote(address, stepSize);

  function toggleSwitch(switchNumber: number): void {
    device.haptics.play("selection");
    setEntry((current) => toggleEntrySwitch(current, switchNumber, layout));
  }

  function stepEntry(direction: 1 | -1): void {
    device.haptics.play("selection");
    setEntry((current) => {
      const nextAddress = stepAddress(readDipEntry(current, layout).address, direction * stepSize, layout);
      return nextAddress === null ? current : typeAddress(current, String(nextAddress), layout);
    });
  }

  async function editStepSize(): Promise<void> {
    const value = await promptValue({
      title: "Step by",
      field: {
        label: "Footprint",
        hint: "+ and − move the address by this many channels.",
        inputMode: "numeric",
      },
      initialText: String(stepSize),
      schema: footprintTextSchema,
      confirmLabel: "Save",
      onSubmit: (size) => dipSettings.setStepSize(size),
    });
    if (value !== null) setStepSizeOverride(undefined);
  }

  return (
    <ScrollContent contentContainerStyle={styles.content}>
      {unitLabel !== undefined && (
        <AppText
          variant="strong"
          tone={text === String(initialAddress) ? "text" : "textSecondary"}
          style={styles.centred}
        >
          {text === String(initialAddress) ? unitLabel : `Changed from ${initialAddress}`}
        </AppText>
      )}
      <StepperField
        variant="display"
        label="DMX address"
        text={text}
        error={error}
        onFocus={() => setEntry((current) => commitDipEntry(current, layout))}
        onChangeText={(typedText) => setEntry((current) => typeAddress(current, typedText, layout))}
        canStep={(direction) => stepAddress(address, direction * stepSize, layout) !== null}
        onStep={stepEntry}
      />
      <DipLayoutWarning />
      <DipBank onSwitches={onSwitches} layout={layout} onToggle={toggleSwitch} isInactive={isRejected} />
      {isRejected ? (
        <AppText tone="textSecondary" style={styles.centred}>
          {address === null ? "The switches aren't set." : `The switches still show ${address}.`}
        </AppText>
      ) : (
        <DipSummary onSwitches={onSwitches} layout={layout} />
      )}
      {note !== null && <Notice kind="warning" message={note} />}
      <SwitchCountChips />
      <SummaryRow label="Step by" value={String(stepSize)} onPress={editStepSize} />
      <DipLayoutRow />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  centred: { textAlign: "center" },
});
