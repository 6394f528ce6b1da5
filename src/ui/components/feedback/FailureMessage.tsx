import type { ReactElement, ReactNode } from "react";
import { RaisedButton } from "../controls/RaisedButton";
import type { IconName } from "../Icon";
import { StatusMessage } from "./StatusMessage";

interface FailureMessageProps {
  readonly title: string;
  readonly message: string;
  readonly icon?: IconName;
  readonly onRetry: () => void;
  readonly isRetrying?: boolean;
  /** TextButtons below "Try again". */
  readonly children?: ReactNode;
}

/** Fills its parent with an error and a button that retries. */
export function FailureMessage(props: FailureMessageProps): ReactElement {
  const { title, message, icon = "alert-circle-outline", onRetry, isRetrying, children } = props;
  return (
    <StatusMessage icon={icon} tone="error" title={title} message={message}>
      <RaisedButton label="Try again" variant="accent" isBusy={isRetrying} onPress={onRetry} />
      {children}
    </StatusMessage>
  );
}
