import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { RaisedButton } from "../controls/RaisedButton";
import { TextButton } from "../controls/TextButton";
import { StatusMessage } from "./StatusMessage";

interface ScreenErrorBoundaryProps {
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

/** Confines a rendering error to one screen, so the rest of the app keeps working. */
export function ScreenErrorBoundary({ onBack, children }: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <StatusMessage
          icon="alert-circle-outline"
          tone="error"
          title="This screen couldn't be shown"
          message="Everything you saved is still on this device."
        >
          <RaisedButton label="Try again" variant="accent" onPress={resetErrorBoundary} />
          {onBack && <TextButton label="Go back" onPress={onBack} />}
        </StatusMessage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
