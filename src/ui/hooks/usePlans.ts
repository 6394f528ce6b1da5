import { useCallback, useEffect, useState } from "react";
import type { Plan } from "../../domain/dmx/plan";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface PlanLoading {
  readonly status: "loading" | "failed" | "ready";
  readonly retry: () => void;
}

/** Reads the stored plans on first use, so that launch does not wait for them. */
function usePlanLoading(): PlanLoading {
  const { plans } = useServices();
  const isLoaded = useObservable(plans.state, (snapshot) => snapshot.isLoaded);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (!hasFailed) plans.load().catch(() => setHasFailed(true));
  }, [plans, hasFailed]);
  const retry = useCallback(() => setHasFailed(false), []);
  if (isLoaded) return { status: "ready", retry };
  return { status: hasFailed ? "failed" : "loading", retry };
}

/** Returns every plan, most recently edited first. */
export function usePlans(): PlanLoading & { readonly plans: readonly Plan[] } {
  const { plans } = useServices();
  useObservable(plans.state);
  return { ...usePlanLoading(), plans: plans.listPlans() };
}

/** `plan` is null until the plans are loaded, and when no plan has `planId`. */
export function usePlan(planId: string): PlanLoading & { readonly plan: Plan | null } {
  const plan = useObservable(useServices().plans.state, ({ recordsById }) => recordsById.get(planId) ?? null);
  return { ...usePlanLoading(), plan };
}
