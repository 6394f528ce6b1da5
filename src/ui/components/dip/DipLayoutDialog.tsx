import type { ReactElement } from "react";
import {
  describeLayoutDifferences,
  DIP_LAYOUT_OPTION_LABELS,
  DIP_LAYOUT_OPTIONS,
  type DipLayoutOption,
} from "../../../domain/dip/dipLayout";
import { useAction } from "../../hooks/useAction";
import { useDipLayout } from "../../hooks/useDipLayout";
import { useServices } from "../../hooks/useServices";
import { AppText } from "../AppText";
import { RaisedButton } from "../controls/RaisedButton";
import { SwitchRow } from "../controls/SwitchRow";
import { Dialog } from "../dialogs/Dialog";
import { actionBarStyles } from "../layout/ActionBar";

const OPTION_DESCRIPTIONS: Readonly<Record<DipLayoutOption, string>> = {
  hasFunctionSwitch: "It selects a mode and adds nothing to the address",
  isRightToLeft: "Switch 1 is on the right",
  isOnDown: "A switch is on when it is pushed down",
  countsFromZero: "All switches off is address 1",
};

export function DipLayoutDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { dipSettings } = useServices();
  const layout = useDipLayout();
  const setOption = useAction((option: DipLayoutOption, isEnabled: boolean) =>
    dipSettings.setLayoutOption(option, isEnabled),
  );
  const resetLayout = useAction(() => dipSettings.resetLayout());
  return (
    <Dialog
      title="Switch layout"
      onDismiss={onClose}
      actions={
        <>
          <RaisedButton
            label="Use standard"
            variant="neutral"
            isDisabled={describeLayoutDifferences(layout).length === 0}
            onPress={resetLayout.run}
            style={actionBarStyles.button}
          />
          <RaisedButton label="Done" variant="accent" onPress={onClose} style={actionBarStyles.button} />
        </>
      }
    >
      <AppText tone="textSecondary">
        Match the switches on your fixture. Live and printed patch sheets use this layout too.
      </AppText>
      {DIP_LAYOUT_OPTIONS.map((option) => (
        <SwitchRow
          key={option}
          label={DIP_LAYOUT_OPTION_LABELS[option]}
          description={OPTION_DESCRIPTIONS[option]}
          value={layout[option]}
          onChange={(isEnabled) => setOption.run(option, isEnabled)}
        />
      ))}
    </Dialog>
  );
}
