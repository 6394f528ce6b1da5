import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { TextButton } from "../controls/TextButton";
import { FailureMessage } from "./FailureMessage";

interface ScreenErrorBoundaryProps {
  readonly onBack?: () => void;
  readonly children: ReactNode;
}

/** Confines a rendering error to one screen, so the rest of the app keeps working. */
export function ScreenErrorBoundary({ onBack, children }: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureMessage
          title="This screen couldn't be shown"
          message="Everything you saved is still on this device."
          onRetry={resetErrorBoundary}
        >
          {onBack && <TextButton label="Go back" onPress={onBack} />}
        </FailureMessage>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
