import { useMemo, useState } from "react";
import { getPlanTicks } from "../../../app/live/LiveProgressService";
import type { Plan } from "../../../domain/dmx/plan";
import type { PlanUnit } from "../../../domain/dmx/planUnits";
import { type CheckedUnit, listCheckedUnits } from "../../../domain/dmx/unitWarnings";
import {
  countTickedUnits,
  findUntickedIndex,
  isUnitTicked,
  type UnitTicks,
} from "../../../domain/live/unitTicks";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

interface PlanWalkthroughState {
  readonly units: readonly CheckedUnit[];
  readonly ticks: UnitTicks;
  readonly tickedCount: number;
  readonly index: number;
  readonly selectIndex: (index: number) => void;
  /** Ticks `unit` and moves to the next unticked one, or removes its tick and stays. */
  readonly toggleTick: (unit: PlanUnit) => Promise<boolean>;
  readonly clearTicks: () => Promise<boolean>;
}

/** Starts at the first unit of `plan` that is not ticked. */
export function usePlanWalkthrough(plan: Plan): PlanWalkthroughState {
  const { live, device } = useServices();
  const ticks = useObservable(live.progress, (progress) => getPlanTicks(progress, plan.id));
  const units = useMemo(() => listCheckedUnits(plan.rows), [plan.rows]);
  const tickedCount = useMemo(() => countTickedUnits(ticks, units), [ticks, units]);
  const [requestedIndex, selectIndex] = useState(() => findUntickedIndex(ticks, units, 0) ?? 0);
  const index = Math.max(0, Math.min(requestedIndex, units.length - 1));

  const toggleTick = useAction(async (unit: PlanUnit) => {
    const isTicked = !isUnitTicked(ticks, unit);
    await live.setUnitTicked(plan.id, unit, isTicked);
    device.haptics.play(isTicked ? "success" : "selection");
    const storedTicks = getPlanTicks(live.progress.getSnapshot(), plan.id);
    selectIndex(findUntickedIndex(storedTicks, units, index) ?? index);
  });

  const clearTicks = useAction(async () => {
    await live.clearTicks(plan.id);
    selectIndex(0);
  });

  return {
    units,
    ticks,
    tickedCount,
    index,
    selectIndex,
    toggleTick: toggleTick.run,
    clearTicks: clearTicks.run,
  };
}
