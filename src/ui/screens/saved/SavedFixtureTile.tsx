import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatFootprints } from "../../../domain/catalogue/labels";
import { AppText } from "../../components/AppText";
import { FixtureThumbnail } from "../../components/catalogue/FixtureThumbnail";
import { Tile } from "../../components/controls/Tile";
import { useFixtureAvailability, useFixtureSummary } from "../../hooks/useFixtureSummary";
import { spacing } from "../../theme/theme";
import type { SavedFixtureProps } from "./SavedFixtureRow";

const THUMBNAIL_SIZE = 96;
const CORNERS = {
  Favourites: { icon: "star", variant: "accent" },
  Recents: { icon: "close", variant: "primary" },
} as const;

export function SavedFixtureTile(props: SavedFixtureProps): ReactElement {
  const { listName, onOpen, onRemove } = props;
  const fixture = useFixtureSummary(props.fixture.id) ?? props.fixture;
  const status = {
    on_device: formatFootprints(fixture.footprints),
    online_only: "Online only",
    no_longer_listed: "No longer listed",
  }[useFixtureAvailability(fixture.id)];

  return (
    <View style={styles.cell}>
      <Tile
        label={`${fixture.name}, ${fixture.brandName}, ${status}`}
        onPress={() => onOpen(fixture)}
        corner={{ ...CORNERS[listName], label: `Remove ${fixture.name} from ${listName}`, onPress: onRemove }}
      >
        <View style={styles.thumbnail}>
          <FixtureThumbnail fixture={fixture} size={THUMBNAIL_SIZE} />
        </View>
        <AppText variant="strong" numberOfLines={2} style={styles.text}>
          {fixture.name}
        </AppText>
        <AppText variant="caption" style={styles.text}>
          {fixture.brandName} · {status}
        </AppText>
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, padding: spacing.xs },
  thumbnail: { marginVertical: spacing.sm },
  text: { textAlign: "center" },
});
