import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import { useRemoveFavourite } from "../../hooks/useFavourite";
import { useIsTablet } from "../../hooks/useLayout";
import { useObservable } from "../../hooks/useObservable";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { FavouriteTile } from "./FavouriteTile";
import { SavedFixtureRow } from "./SavedFixtureRow";

const MIN_TILE_WIDTH = 200;

/** Newest first: rows on a phone, tiles on a tablet. */
export function FavouritesScreen(): ReactElement {
  const navigation = useNavigation();
  const snapshot = useObservable(useServices().favourites.state);
  const removeFavourite = useRemoveFavourite();
  const refreshControl = usePullToRefresh();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const favourites = useMemo(
    () =>
      [...snapshot.recordsById.values()].sort((first, second) =>
        first.createdAt < second.createdAt ? 1 : -1,
      ),
    [snapshot],
  );

  if (!snapshot.isLoaded) return <LoadingMessage label="Loading favourites…" />;
  if (favourites.length === 0) {
    return (
      <StatusMessage
        icon="star-outline"
        title="No favourites yet"
        message="Tap the star on a fixture to keep it here. Favourites open without a connection."
      >
        <RaisedButton
          label="Find a fixture"
          variant="accent"
          onPress={() => navigation.navigate("Tabs", { screen: "Fixtures" })}
        />
      </StatusMessage>
    );
  }

  const openFixture = ({ id }: FixtureSummary): void =>
    navigation.navigate("FixtureDetail", { fixtureId: id });
  const columnCount = isTablet ? Math.max(Math.floor(width / (MIN_TILE_WIDTH * fontScale)), 2) : 1;
  return (
    <FlashList
      key={columnCount}
      data={favourites}
      numColumns={columnCount}
      keyExtractor={({ fixtureId }) => fixtureId}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={isTablet ? styles.grid : undefined}
      renderItem={({ item }) => {
        const props = { fixture: item.fixture, onOpen: openFixture, onRemove: () => removeFavourite(item) };
        return isTablet ? <FavouriteTile {...props} /> : <SavedFixtureRow {...props} listName="Favourites" />;
      }}
    />
  );
}

const styles = StyleSheet.create({ grid: { padding: spacing.sm } });
