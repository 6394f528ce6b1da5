import { useMemo, type ReactElement } from "react";
import { LoadingMessage, StatusMessage } from "../../components/feedback/StatusMessage";
import { useRemoveFavourite } from "../../hooks/useFavourite";
import { useFocusedObservable } from "../../hooks/useFocusedObservable";
import { useServices } from "../../hooks/useServices";
import { FindFixtureButton } from "./FindFixtureButton";
import { SavedFixtureList } from "./SavedFixtureList";

export function FavouritesScreen(): ReactElement {
  const snapshot = useFocusedObservable(useServices().favourites.state);
  const removeFavourite = useRemoveFavourite();
  const newestFirst = useMemo(
    () =>
      [...snapshot.recordsById.values()].sort((first, second) =>
        first.createdAt < second.createdAt ? 1 : -1,
      ),
    [snapshot],
  );

  if (!snapshot.isLoaded) return <LoadingMessage label="Loading favourites…" />;
  if (newestFirst.length === 0) {
    return (
      <StatusMessage
        icon="star-outline"
        title="No favourites yet"
        message="Tap the star on a fixture to keep it here. Favourites open without a connection."
      >
        <FindFixtureButton />
      </StatusMessage>
    );
  }
  return (
    <SavedFixtureList
      listName="Favourites"
      entries={newestFirst}
      onRemove={(favourite) => removeFavourite(favourite)}
    />
  );
}
