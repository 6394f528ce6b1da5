import type { ReactElement } from "react";
import { describeAddressTooHigh } from "../../../domain/dip/dipAddressInput";
import { encodeAddress } from "../../../domain/dip/dipSwitches";
import { useDipLayout } from "../../hooks/useDipLayout";
import { Notice } from "../feedback/Notice";
import { DipBank } from "./DipBank";
import { DipLayoutRow, DipLayoutWarning, SwitchCountChips } from "./DipLayoutControls";
import { DipSummary } from "./DipSummary";

/** The switches for a fixed `address`, with the layout controls. The parent spaces the children. */
export function AddressSwitches({ address }: { readonly address: number }): ReactElement {
  const layout = useDipLayout();
  const onSwitches = encodeAddress(address, layout);
  return (
    <>
      <DipLayoutWarning />
      {onSwitches === null ? (
        <Notice kind="error" message={describeAddressTooHigh(address, layout)} />
      ) : (
        <>
          <DipBank onSwitches={onSwitches} layout={layout} />
          <DipSummary onSwitches={onSwitches} layout={layout} />
        </>
      )}
      <SwitchCountChips />
      <DipLayoutRow />
    </>
  );
}
