import type { ReactElement } from "react";
import { View } from "react-native";
import { useIsFavourite } from "../../hooks/useFavourite";
import { Icon } from "../Icon";

export function FavouriteMark({ fixtureId }: { readonly fixtureId: string }): ReactElement | null {
  if (!useIsFavourite(fixtureId)) return null;
  return (
    <View role="img" aria-label="Favourite">
      <Icon name="star" size="sm" tone="accent" />
    </View>
  );
}
