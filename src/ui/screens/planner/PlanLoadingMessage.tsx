import type { ReactElement } from "react";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import type { PlanLoading } from "../../hooks/usePlans";

/** The state of a screen whose plans are still loading or failed to load. */
export function PlanLoadingMessage({ status, retry }: PlanLoading): ReactElement {
  if (status !== "failed") return <LoadingMessage label="Opening plans…" />;
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="error"
      title="Couldn't open your plans"
      message="They are still on this device."
    >
      <RaisedButton label="Try again" variant="accent" onPress={retry} />
    </StatusMessage>
  );
}
