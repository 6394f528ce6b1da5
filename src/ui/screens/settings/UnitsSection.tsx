import type { ReactElement } from "react";
import type { UnitSystem } from "../../../domain/format/units";
import { ChoiceChips } from "../../components/controls/ChoiceChips";
import { useAction } from "../../hooks/useAction";
import { useServices } from "../../hooks/useServices";
import { useUnitSystem } from "../../hooks/useUnitSystem";
import { SettingsSection } from "./SettingsSection";

const UNIT_OPTIONS = [
  { value: "metric", label: "Metric · kg, mm" },
  { value: "imperial", label: "Imperial · lb, in" },
] as const;

export function UnitsSection(): ReactElement {
  const { preferences } = useServices();
  const unitSystem = useUnitSystem();
  const setUnitSystem = useAction((value: UnitSystem) => preferences.setUnitSystem(value));
  return (
    <SettingsSection title="Units">
      <ChoiceChips label="Units" options={UNIT_OPTIONS} value={unitSystem} onChange={setUnitSystem.run} />
    </SettingsSection>
  );
}
