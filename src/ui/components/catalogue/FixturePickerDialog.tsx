import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FixtureUnavailableError } from "../../../app/catalogue/FixtureUnavailableError";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { spacing } from "../../theme/theme";
import { Badge } from "../Badge";
import { Dialog } from "../dialogs/Dialog";
import { describeError } from "../feedback/describeError";
import { Notice } from "../feedback/Notice";
import { FixtureSearchList } from "./FixtureSearchList";

export interface FixturePickerOptions {
  readonly title?: string;
  readonly initialText?: string;
}

/** Turns the tapped fixture into the picker's result. With null, the picker stays open. */
export type ResolvePick<T> = (summary: FixtureSummary, signal: AbortSignal) => Promise<T | null>;

interface FixturePickerDialogProps<T> extends FixturePickerOptions {
  readonly resolvePick: ResolvePick<T>;
  readonly onClose: (result: T | null) => void;
}

function describePickError({ name, brandName }: FixtureSummary, error: unknown): string {
  if (!(error instanceof FixtureUnavailableError)) return describeError(error);
  return error.reason === "online_only"
    ? `${name} is online only. Connect to use it, and download ${brandName} to have it offline.`
    : `${name} is no longer listed in the catalogue.`;
}

/** Show it with `useFixturePicker`. */
export function FixturePickerDialog<T>(props: FixturePickerDialogProps<T>): ReactElement {
  const { title = "Choose a fixture", initialText, resolvePick, onClose } = props;
  const [pendingId, setPendingId] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const pendingController = useRef<AbortController | null>(null);
  useEffect(() => () => pendingController.current?.abort(), []);

  async function pickFixture(summary: FixtureSummary): Promise<void> {
    pendingController.current?.abort();
    const { signal } = (pendingController.current = new AbortController());
    setPendingId(summary.id);
    setErrorMessage(null);
    try {
      const result = await resolvePick(summary, signal);
      if (result !== null && !signal.aborted) onClose(result);
    } catch (error) {
      if (!signal.aborted) setErrorMessage(describePickError(summary, error));
    }
    if (!signal.aborted) setPendingId(null);
  }

  return (
    <Dialog title={title} onDismiss={() => onClose(null)} isFullHeight>
      <FixtureSearchList
        autoFocus
        initialText={initialText}
        selectedId={pendingId}
        renderBadge={({ id }) => id === pendingId && <Badge label="Opening…" tone="accent" />}
        onSelect={(summary) => void pickFixture(summary)}
      />
      {errorMessage !== null && (
        <View style={styles.notice}>
          <Notice kind="error" message={errorMessage} />
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md } });
