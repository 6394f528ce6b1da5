import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import { groupBy } from "../../../domain/groupBy";
import { sumQuantities, toInventoryFixture } from "../../../domain/inventory/inventory";
import type { FixtureChoice } from "../../../domain/stockImport/importPlan";
import type { PreviewFixture, PreviewRow } from "../../../domain/stockImport/stockPreview";
import { AppText } from "../../components/AppText";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { TextButton } from "../../components/controls/TextButton";
import { Icon } from "../../components/Icon";
import { useFixturePicker } from "../../hooks/useFixturePicker";
import { colours, radii, spacing } from "../../theme/theme";
import { formatRowNumbers } from "./formatRowNumbers";
import { ReviewList, type ReviewSectionProps } from "./ReviewList";

export function FixtureSection({ plan, header }: ReviewSectionProps): ReactElement {
  const { preview, choices, setFixture } = plan;
  // Unmatched names come first, and keep their position once they are decided.
  const items = useMemo(() => {
    const rowsByIndex = groupBy(preview.rows, (row) => row.fixtureIndex);
    const all = preview.fixtures.map((fixture, index) => ({
      fixture,
      index,
      rows: rowsByIndex.get(index) ?? [],
    }));
    return [...all.filter(({ fixture }) => !fixture.match), ...all.filter(({ fixture }) => fixture.match)];
  }, [preview]);
  return (
    <ReviewList
      header={header}
      hint={
        choices.fixtures.includes(null)
          ? "Choose the fixture that each name means. Names left open are not imported."
          : "Every name is settled. Tap one to change it."
      }
      items={items}
      renderItem={({ fixture, index, rows }) => (
        <FixtureName
          fixture={fixture}
          rows={rows}
          choice={choices.fixtures[index] ?? null}
          onChoose={(choice) => setFixture(index, choice)}
        />
      )}
    />
  );
}

interface FixtureNameProps {
  readonly fixture: PreviewFixture;
  readonly rows: readonly PreviewRow[];
  readonly choice: FixtureChoice;
  readonly onChoose: (choice: FixtureChoice) => void;
}

function FixtureName({ fixture, rows, choice, onChoose }: FixtureNameProps): ReactElement {
  const { pickFixtureSummary } = useFixturePicker();
  const { label, match } = fixture;
  const units = formatCount(sumQuantities(rows), "unit");

  async function searchCatalogue(): Promise<void> {
    const summary = await pickFixtureSummary({ title: `Match “${label}”` });
    if (summary) onChoose(toInventoryFixture(summary));
  }

  if (choice === "skip") {
    return (
      <SummaryRow
        icon="minus-circle-outline"
        tone="textSecondary"
        label={label}
        description="Skipped"
        value={units}
        onPress={() => onChoose(null)}
      />
    );
  }
  if (choice !== null) {
    const name = `${choice.brandName} ${choice.name}`;
    const description = name === label ? formatRowNumbers(rows) : `“${label}” in the file`;
    return (
      <SummaryRow
        icon="check-circle-outline"
        tone="success"
        label={name}
        description={description}
        value={units}
        onPress={() => onChoose(null)}
      />
    );
  }
  const candidates = match ? [match] : fixture.candidates;
  return (
    <View role="group" aria-label={label} style={styles.card}>
      <View style={styles.title}>
        <AppText variant="strong">{`“${label}”`}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {`${formatRowNumbers(rows)} · ${units}${candidates.length === 0 ? " · No similar fixture" : ""}`}
        </AppText>
      </View>
      {candidates.map((candidate) => (
        <View key={candidate.id} style={styles.divided}>
          <SummaryRow
            label={candidate.name}
            description={candidate.brandName}
            toggle={{ role: "radio", isChecked: false }}
            trailing={<Icon name="radiobox-blank" tone="textSecondary" />}
            onPress={() => onChoose(candidate)}
          />
        </View>
      ))}
      <View style={[styles.divided, styles.actions]}>
        <TextButton
          label="Search catalogue"
          icon="magnify"
          accessibilityLabel={`Search catalogue for ${label}`}
          onPress={searchCatalogue}
        />
        <TextButton label="Skip" accessibilityLabel={`Skip ${label}`} onPress={() => onChoose("skip")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colours.accent,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  title: { padding: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colours.divider },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
