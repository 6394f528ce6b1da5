import { type ReactElement, useState } from "react";
import type { Plan } from "../../../domain/dmx/plan";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { Page } from "../../components/layout/Page";
import { RowEditor } from "../../editors/plan/RowEditor";
import type { StackScreenProps } from "../../navigation/routes";
import { PlanLoader } from "./PlanLoader";

type PlanRowScreenProps = StackScreenProps<"PlanRow">;

function StoredRowEditor({
  plan,
  navigation,
  route,
}: PlanRowScreenProps & { readonly plan: Plan }): ReactElement {
  // Kept from the first render, so that removing the row does not blank the screen while it closes.
  const [row] = useState(() => plan.rows.find(({ id }) => id === route.params.rowId));
  if (row) return <RowEditor plan={plan} row={row} isNew={false} onDone={navigation.goBack} />;
  return (
    <Page title="Edit row">
      <StatusMessage
        icon="playlist-remove"
        title="This row has been removed"
        message="Go back to see the plan."
      />
    </Page>
  );
}

export function PlanRowScreen(props: PlanRowScreenProps): ReactElement {
  return (
    <PlanLoader planId={props.route.params.planId}>
      {(plan) => <StoredRowEditor {...props} plan={plan} />}
    </PlanLoader>
  );
}
