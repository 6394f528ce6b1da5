import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ComparedFixture } from "../../../app/compare/CompareService";
import { TextButton } from "../../components/controls/TextButton";
import { Notice } from "../../components/feedback/Notice";
import { spacing } from "../../theme/theme";
import type { LoadFailure, UnavailableFixture } from "./useComparedDetails";

const FAILURE_TEXTS: Readonly<Record<LoadFailure, { readonly state: string; readonly message: string }>> = {
  online_only: {
    state: "is online only",
    message: "It joins the comparison when you reconnect. Download its brand to compare it offline.",
  },
  no_longer_listed: { state: "is no longer listed", message: "It has been removed from the catalogue." },
  failed: { state: "couldn't be loaded", message: "It is left out of the comparison for now." },
};

interface UnavailableNoticesProps {
  readonly unavailable: readonly UnavailableFixture[];
  readonly onRetry: () => void;
  readonly onRemove: (fixture: ComparedFixture) => void;
}

export function UnavailableNotices({
  unavailable,
  onRetry,
  onRemove,
}: UnavailableNoticesProps): ReactElement {
  return (
    <>
      {unavailable.map(({ fixture, reason }) => (
        <View key={fixture.id} style={styles.notice}>
          <Notice
            kind="warning"
            icon={reason === "online_only" ? "cloud-off-outline" : undefined}
            title={`${fixture.name} ${FAILURE_TEXTS[reason].state}`}
            message={FAILURE_TEXTS[reason].message}
          >
            {reason !== "no_longer_listed" && <TextButton label="Try again" onPress={onRetry} />}
            <TextButton
              label="Remove"
              accessibilityLabel={`Remove ${fixture.name}`}
              onPress={() => onRemove(fixture)}
            />
          </Notice>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingTop: spacing.md } });
