import type { ReactElement } from "react";
import { describeConflict } from "../../../domain/inventory/conflicts";
import { useAction } from "../../hooks/useAction";
import { useItemCycle } from "../../hooks/useItemCycle";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { TextButton } from "../controls/TextButton";
import { Notice } from "../feedback/Notice";

/** The selected company's conflicts, one at a time, until each is dismissed. */
export function ConflictNotice(): ReactElement | null {
  const { inventory } = useServices();
  const conflicts = useObservable(inventory.state, (state) => state.conflicts);
  const { item: conflict, positionSuffix, showNext } = useItemCycle(conflicts);
  const dismiss = useAction((conflictIds: readonly string[]) => inventory.dismissConflicts(conflictIds));
  if (!conflict) return null;
  return (
    <Notice
      kind="warning"
      icon="call-merge"
      title={`Conflict${positionSuffix}: ${conflict.fixture.name} at ${conflict.locationName}`}
      message={describeConflict(conflict)}
    >
      {conflicts.length > 1 && (
        <>
          <TextButton label="Dismiss all" onPress={() => dismiss.run(conflicts.map(({ id }) => id))} />
          <TextButton label="Next" accessibilityLabel="Next conflict" onPress={showNext} />
        </>
      )}
      <TextButton
        label="Dismiss"
        accessibilityLabel="Dismiss conflict"
        onPress={() => dismiss.run([conflict.id])}
      />
    </Notice>
  );
}
