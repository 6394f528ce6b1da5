import { useMemo } from "react";
import type { PlanRow } from "../../domain/dmx/plan";
import { checkPlanAvailability, type PlanAvailability } from "../../domain/inventory/shortages";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

/** Compares plan rows with the selected company's stock. Null until its inventory is on the device. */
export function usePlanAvailability(rows: readonly PlanRow[]): PlanAvailability | null {
  const state = useObservable(useServices().inventory.state);
  return useMemo(
    () =>
      state.status === "ready"
        ? checkPlanAvailability(rows, (fixtureId) => state.view.getOwnedQuantity(fixtureId))
        : null,
    [rows, state],
  );
}
