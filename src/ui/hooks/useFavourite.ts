import type { Favourite } from "../../domain/catalogue/favourite";
import { useToast } from "../components/feedback/ToastProvider";
import { useAction } from "./useAction";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export function useIsFavourite(fixtureId: string): boolean {
  return useObservable(useServices().favourites.state, ({ recordsById }) => recordsById.has(fixtureId));
}

/** Returns the function that removes a favourite and offers to undo it. */
export function useRemoveFavourite(): (favourite: Favourite) => Promise<boolean> {
  const { favourites } = useServices();
  const showToast = useToast();
  const restore = useAction((favourite: Favourite) =>
    favourites.applyChanges({ added: [favourite], removedFixtureIds: [] }),
  );
  return useAction(async (favourite: Favourite) => {
    await favourites.removeFavourite(favourite.fixtureId);
    showToast({
      message: `${favourite.fixture.name} removed from Favourites`,
      action: { label: "Undo", onPress: () => restore.run(favourite) },
    });
  }).run;
}
