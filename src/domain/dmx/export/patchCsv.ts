import { encodeAddress, TOO_FEW_SWITCHES_LABEL } from "../../dip/dipSwitches";
import type { DipLayout } from "../../dip/dipLayout";
import { type CsvValue, formatCsv } from "../../export/csv";
import { formatList } from "../../format/text";
import { convertWeight, getWeightUnit } from "../../format/units";
import { toAbsoluteAddress } from "../address";
import type { Plan } from "../plan";
import { getEndAddress } from "../unitLayout";
import { type CheckedUnit, listCheckedUnits } from "../unitWarnings";
import type { PlanExportOptions } from "./planExport";

function formatOnSwitches(address: number, dipLayout: DipLayout): string {
  const onSwitches = encodeAddress(address, dipLayout);
  return onSwitches === null ? TOO_FEW_SWITCHES_LABEL : formatList(onSwitches) || "None";
}

/** Returns a CSV with one record for each unit. */
export function formatPatchCsv(plan: Plan, { unitSystem, dipLayout }: PlanExportOptions): string {
  const columns: [header: string, getValue: (unit: CheckedUnit) => CsvValue][] = [
    ["Unit", (unit) => unit.unitNumber],
    ["Fixture number", (unit) => unit.fixtureNumber],
    ["Position", ({ row }) => row.position],
    ["Brand", ({ row }) => row.brandName],
    ["Fixture", ({ row }) => row.fixtureName],
    ["Mode", ({ row }) => row.modeName],
    ["Channels", ({ row }) => row.footprint],
    ["Universe", (unit) => unit.universe],
    ["Address", (unit) => unit.address],
    ["End address", (unit) => getEndAddress(unit.address, unit.row.footprint)],
    ["Absolute address", toAbsoluteAddress],
    [
      dipLayout.countsFromZero ? "DIP switches on (counting from zero)" : "DIP switches on",
      (unit) => formatOnSwitches(unit.address, dipLayout),
    ],
    ["Power (W)", ({ row }) => row.powerW],
    [
      `Weight (${getWeightUnit(unitSystem)})`,
      ({ row }) =>
        row.weightKg === null ? null : Number(convertWeight(row.weightKg, unitSystem).toFixed(2)),
    ],
    ["Warning", (unit) => unit.warnings.join(", ")],
  ];
  return formatCsv([
    columns.map(([header]) => header),
    ...listCheckedUnits(plan.rows).map((unit) => columns.map(([, getValue]) => getValue(unit))),
  ]);
}
