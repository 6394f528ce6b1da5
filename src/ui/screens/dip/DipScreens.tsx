import type { ReactElement } from "react";
import { Page } from "../../components/layout/Page";
import type { StackScreenProps } from "../../navigation/routes";
import { DipCalculator } from "./DipCalculator";

export function DipTabScreen(): ReactElement {
  return <DipCalculator initialAddress={1} />;
}

/** DIP Switch as Live and the Planner open it, at one unit's address. */
export function DipSwitchScreen({ route }: StackScreenProps<"DipSwitch">): ReactElement {
  const { address, universe, footprint, unitName } = route.params;
  const unitLabel = [unitName, universe && `Universe ${universe}`].filter(Boolean).join(" · ");
  return (
    <Page title="DIP Switch">
      <DipCalculator
        key={address}
        initialAddress={address}
        footprint={footprint}
        unitLabel={unitLabel || undefined}
      />
    </Page>
  );
}
