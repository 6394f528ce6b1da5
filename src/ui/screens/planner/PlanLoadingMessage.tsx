import type { ReactElement } from "react";
import { FailureMessage } from "../../components/feedback/FailureMessage";
import { LoadingMessage } from "../../components/feedback/StatusMessage";
import type { PlanLoading } from "../../hooks/usePlans";

/** The state of a screen whose plans are still loading or failed to load. */
export function PlanLoadingMessage({ status, retry }: PlanLoading): ReactElement {
  if (status !== "failed") return <LoadingMessage label="Opening plans…" />;
  return (
    <FailureMessage
      title="Couldn't open your plans"
      message="They are still on this device."
      onRetry={retry}
    />
  );
}
