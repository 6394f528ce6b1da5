import { screen } from "@testing-library/react-native";
import { createServices, type Services } from "../../src/app/createServices";
import type { PlanRow } from "../../src/domain/dmx/plan";
import { FakeDevice } from "./FakeDevice";
import { buildPlan, buildRow } from "./planBuilders";
import { renderApp } from "./renderApp";

/** Renders the app on the screen of a stored plan that has `rows`. */
export async function renderPlan(rows: Partial<PlanRow>[], existingServices?: Services) {
  const services = existingServices ?? (await createServices(new FakeDevice()));
  const plan = buildPlan({ rows: rows.map(buildRow) });
  await services.plans.applyRemotePlan(plan.id, plan, null);
  const { user, device } = await renderApp({
    services,
    tab: "Planner",
    route: { name: "Plan", params: { planId: plan.id } },
  });
  return {
    services,
    device,
    plan,
    getStoredRows: () => services.plans.getPlan(plan.id).rows,
    // A dialog can have the same name as its field, and comes first.
    fillField: async (label: string, text: string) =>
      user.paste((await screen.findAllByLabelText(label)).at(-1), text),
  };
}
