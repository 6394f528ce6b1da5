import type { UnitSystem } from "../../domain/format/units";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export function useUnitSystem(): UnitSystem {
  return useObservable(useServices().preferences.state, ({ unitSystem }) => unitSystem);
}
