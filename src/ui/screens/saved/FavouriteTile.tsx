import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { formatFootprints } from "../../../domain/catalogue/labels";
import { AppText } from "../../components/AppText";
import { FixtureThumbnail } from "../../components/catalogue/FixtureThumbnail";
import { Tile } from "../../components/controls/Tile";
import { useFixtureAvailability, useFixtureSummary } from "../../hooks/useFixtureSummary";
import { spacing } from "../../theme/theme";

const THUMBNAIL_SIZE = 96;

interface FavouriteTileProps {
  readonly fixture: FixtureSummary;
  readonly onOpen: (fixture: FixtureSummary) => void;
  readonly onRemove: () => void;
}

export function FavouriteTile({ fixture: savedFixture, onOpen, onRemove }: FavouriteTileProps): ReactElement {
  const fixture = useFixtureSummary(savedFixture.id) ?? savedFixture;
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
        corner={{
          icon: "star",
          variant: "accent",
          label: `Remove ${fixture.name} from Favourites`,
          onPress: onRemove,
        }}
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
