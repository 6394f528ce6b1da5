import type { ReactElement } from "react";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { FailureMessage } from "../feedback/FailureMessage";
import { LoadingMessage, StatusMessage } from "../feedback/StatusMessage";

interface FirstSyncStatusProps {
  /** Completes "Loading …", such as "the inventory". */
  readonly subject: string;
  readonly hasFailed: boolean;
  readonly onRetry: () => Promise<void>;
}

/** Stands in for company data that has not reached this device yet. */
export function FirstSyncStatus({ subject, hasFailed, onRetry }: FirstSyncStatusProps): ReactElement {
  const isOnline = useObservable(useServices().sync.isOnline);
  const retry = useAction(onRetry);
  if (!hasFailed) return <LoadingMessage label={`Loading ${subject}…`} />;
  if (!isOnline) {
    const message = `Connect once to bring ${subject} to this device. After that, no signal is needed.`;
    return <StatusMessage icon="cloud-off-outline" title="Available when online" message={message} />;
  }
  return (
    <FailureMessage
      icon="sync-alert"
      title={`Couldn't load ${subject}`}
      message="Check your connection and try again."
      isRetrying={retry.isRunning}
      onRetry={retry.run}
    />
  );
}
