import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { useIsTablet } from "../../hooks/useLayout";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { spacing } from "../../theme/theme";
import { SavedFixtureRow, type SavedFixtureProps } from "./SavedFixtureRow";
import { SavedFixtureTile } from "./SavedFixtureTile";

const MIN_TILE_WIDTH = 200;

interface SavedFixtureListProps<Entry> {
  readonly listName: SavedFixtureProps["listName"];
  readonly entries: readonly Entry[];
  readonly onRemove: (entry: Entry, index: number) => Promise<boolean>;
}

/** Rows on a phone, tiles on a tablet. */
export function SavedFixtureList<Entry extends { readonly fixture: FixtureSummary }>(
  props: SavedFixtureListProps<Entry>,
): ReactElement {
  const { listName, entries, onRemove } = props;
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = isTablet ? Math.max(Math.floor(width / (MIN_TILE_WIDTH * fontScale)), 2) : 1;
  const SavedFixture = isTablet ? SavedFixtureTile : SavedFixtureRow;
  const openFixture = useCallback(
    ({ id }: FixtureSummary) => navigation.navigate("FixtureDetail", { fixtureId: id }),
    [navigation],
  );

  return (
    <FlashList
      key={columnCount}
      data={entries}
      numColumns={columnCount}
      keyExtractor={({ fixture }) => fixture.id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isTablet ? styles.grid : undefined}
      renderItem={({ item, index }) => (
        <SavedFixture
          fixture={item.fixture}
          listName={listName}
          onOpen={openFixture}
          onRemove={() => onRemove(item, index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ grid: { padding: spacing.sm } });
