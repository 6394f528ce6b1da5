import { type ReactElement, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { FixtureDetail } from "../../../domain/catalogue/fixture";
import {
  createComparison,
  MAX_COMPARED_FIXTURES,
  MIN_COMPARED_FIXTURES,
} from "../../../domain/compare/comparison";
import { FixtureThumbnail } from "../../components/catalogue/FixtureThumbnail";
import { IconButton } from "../../components/controls/IconButton";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SwitchRow } from "../../components/controls/SwitchRow";
import { TextButton } from "../../components/controls/TextButton";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import { Page } from "../../components/layout/Page";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { useUnitSystem } from "../../hooks/useUnitSystem";
import { colours, spacing } from "../../theme/theme";
import { CompareTable } from "./CompareTable";
import { getMaxTableWidth } from "./tableLayout";
import { UnavailableNotices } from "./UnavailableNotices";
import { type CompareActions, useCompareActions } from "./useCompareActions";
import { useComparedDetails } from "./useComparedDetails";

export function CompareScreen(): ReactElement {
  const { fixtures, modeIdsByFixtureId } = useObservable(useServices().compare.state);
  const { isLoading, details, unavailable, retry } = useComparedDetails(fixtures);
  const actions = useCompareActions();
  const unitSystem = useUnitSystem();
  const [isDifferencesOnly, setIsDifferencesOnly] = useState(false);
  const comparison = useMemo(
    () =>
      details.length < MIN_COMPARED_FIXTURES
        ? null
        : createComparison(details, { unitSystem, isDifferencesOnly, modeIdsByFixtureId }),
    [details, unitSystem, isDifferencesOnly, modeIdsByFixtureId],
  );
  const notices = (
    <UnavailableNotices unavailable={unavailable} onRetry={retry} onRemove={actions.removeFixture} />
  );

  if (comparison === null) {
    return (
      <Page title="Compare">
        {isLoading ? (
          <LoadingMessage label="Loading fixtures…" />
        ) : (
          <ScrollView contentContainerStyle={[layoutStyles.readableColumn, styles.grow]}>
            {notices}
            <TooFewFixtures fixture={details[0]} actions={actions} />
          </ScrollView>
        )}
      </Page>
    );
  }
  return (
    <Page
      title="Compare"
      headerActions={
        <>
          <IconButton icon="plus" label="Add a fixture" onPress={actions.addFixture} />
          <IconButton
            icon="export-variant"
            label="Export"
            isDisabled={actions.isExporting}
            onPress={() => actions.exportComparison(comparison)}
          />
        </>
      }
      footer={
        <View style={styles.toggle}>
          <SwitchRow
            label="Show differences only"
            value={isDifferencesOnly}
            onChange={setIsDifferencesOnly}
          />
        </View>
      }
    >
      <View style={[styles.table, { maxWidth: getMaxTableWidth(details.length) }]}>
        <CompareTable comparison={comparison} actions={actions} notices={notices} />
      </View>
    </Page>
  );
}

interface TooFewFixturesProps {
  /** The one fixture that is ready, if any. */
  readonly fixture: FixtureDetail | undefined;
  readonly actions: CompareActions;
}

function TooFewFixtures({ fixture, actions }: TooFewFixturesProps): ReactElement {
  return (
    <StatusMessage
      icon={fixture ? undefined : "compare-horizontal"}
      picture={fixture && <FixtureThumbnail fixture={fixture} size={120} />}
      title={fixture ? `Compare ${fixture.name} with…` : "Nothing to compare yet"}
      message={`See up to ${MAX_COMPARED_FIXTURES} fixtures side by side, and whether one can replace another without repatching.`}
    >
      <RaisedButton label="Add a fixture" icon="plus" variant="accent" onPress={actions.addFixture} />
      {fixture && (
        <TextButton label={`Remove ${fixture.name}`} onPress={() => actions.removeFixture(fixture)} />
      )}
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  table: {
    flex: 1,
    width: "100%",
    alignSelf: "center",
    borderBottomWidth: 1,
    borderBottomColor: colours.inputBorder,
  },
  grow: { flexGrow: 1 },
  // The row has its own padding, so it cancels the bar's.
  toggle: { flex: 1, marginTop: -spacing.md, marginBottom: -spacing.sm, marginHorizontal: -spacing.sm },
});
