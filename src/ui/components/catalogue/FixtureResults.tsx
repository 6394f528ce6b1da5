import { FlashList } from "@shopify/flash-list";
import { memo, useCallback, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { formatCount } from "../../../domain/format/numbers";
import { hasFilters, type SearchFilters } from "../../../domain/search/filters";
import { useHasStoredBrands } from "../../hooks/useBrandListing";
import { useFixtureSearch } from "../../hooks/useFixtureSearch";
import { useObservable } from "../../hooks/useObservable";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useScrollReset } from "../../hooks/useScrollReset";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { AppText } from "../AppText";
import { RaisedButton } from "../controls/RaisedButton";
import { LoadingMessage, StatusMessage } from "../feedback/StatusMessage";
import { AboveKeyboard } from "../layout/AboveKeyboard";
import { DownloadPrompt } from "./DownloadPrompt";
import { FixtureRow } from "./FixtureRow";

export interface FixtureListOptions {
  /** `footprint` is the value of the footprint filter. */
  readonly onSelect: (fixture: FixtureSummary, footprint: number | null) => void;
  /** Restricts the list to these fixtures. Keep its identity stable between renders. */
  readonly fixtureIds?: ReadonlySet<string>;
  readonly selectedId?: string | null;
  readonly renderBadge?: (fixture: FixtureSummary) => ReactNode;
  readonly columnCount?: number;
  /** Offered while no brand is downloaded. */
  readonly onChooseBrands?: () => void;
}

interface FixtureResultsProps extends FixtureListOptions {
  readonly text: string;
  readonly filters: SearchFilters;
  readonly onClear: () => void;
}

/** Memoised, so that a keystroke renders only the search field until the debounce ends. */
export const FixtureResults = memo(function FixtureResults(props: FixtureResultsProps): ReactElement {
  const { text, filters, fixtureIds, selectedId, renderBadge, onSelect, onClear, onChooseBrands } = props;
  const { columnCount = 1 } = props;
  const { catalogue } = useServices();
  const hasIndex = useObservable(catalogue.state, ({ index }) => index !== null);
  const hasBrands = useHasStoredBrands();
  const { fixtures, terms, isCorrected, onlineStatus } = useFixtureSearch(text, filters, fixtureIds);
  const refreshControl = usePullToRefresh();
  const listRef = useScrollReset<FixtureSummary>(text, filters);
  const selectFixture = useCallback(
    (fixture: FixtureSummary) => onSelect(fixture, filters.footprint),
    [onSelect, filters.footprint],
  );

  const isFiltered = hasFilters(filters);
  const isBrowsing = text === "" && !isFiltered && !fixtureIds;
  const hasNoSource = !hasIndex && (onlineStatus === "skipped" || onlineStatus === "failed");
  if (hasNoSource || (isBrowsing && !hasBrands)) return <DownloadPrompt onChooseBrands={onChooseBrands} />;
  if (!hasIndex && onlineStatus === "searching") return <LoadingMessage label="Searching online…" />;

  if (fixtures.length === 0) {
    return (
      <AboveKeyboard>
        <StatusMessage
          icon="magnify-close"
          title="No fixtures match"
          message={
            isFiltered ? "Try fewer filters or fewer words." : "Check the spelling or try fewer words."
          }
        >
          <RaisedButton label="Clear filters" onPress={onClear} />
        </StatusMessage>
      </AboveKeyboard>
    );
  }

  const fixtureCount = formatCount(fixtures.length, "fixture");
  return (
    <>
      <AppText role="status" variant="caption" tone="textSecondary" style={styles.count}>
        {isCorrected ? `No exact match · ${fixtureCount} with a similar name` : fixtureCount}
      </AppText>
      <FlashList
        key={columnCount}
        ref={listRef}
        data={fixtures}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <FixtureRow
            fixture={item}
            highlightTerms={terms}
            isSelected={item.id === selectedId}
            badge={renderBadge?.(item)}
            onPress={selectFixture}
          />
        )}
      />
    </>
  );
});

const styles = StyleSheet.create({ count: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs } });
