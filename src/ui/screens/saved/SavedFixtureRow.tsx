import { useLayoutEffect, useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { FixtureSummary } from "../../../domain/catalogue/fixture";
import { AppText } from "../../components/AppText";
import { FixtureRow } from "../../components/catalogue/FixtureRow";
import { IconButton } from "../../components/controls/IconButton";
import { Icon } from "../../components/Icon";
import { useFixtureSummary } from "../../hooks/useFixtureSummary";
import { buttonColours, colours, spacing } from "../../theme/theme";

const SWIPE_DISTANCE = 120;

export interface SavedFixtureProps {
  /** As saved; the catalogue's current summary replaces it while the fixture is listed. */
  readonly fixture: FixtureSummary;
  readonly listName: "Favourites" | "Recents";
  readonly onOpen: (fixture: FixtureSummary) => void;
  /** Resolves to whether the fixture was removed. */
  readonly onRemove: () => Promise<boolean>;
}

/** A fixture row that a swipe to the left, or its button, removes. */
export function SavedFixtureRow(props: SavedFixtureProps): ReactElement {
  const { listName, onOpen, onRemove } = props;
  const fixture = useFixtureSummary(props.fixture.id) ?? props.fixture;
  const swipeable = useRef<SwipeableMethods>(null);
  // A recycled row would otherwise inherit an open swipe. A `key` would remount each row that scrolls in.
  useLayoutEffect(() => swipeable.current?.reset(), [fixture.id]);

  async function removeSwipedRow(): Promise<void> {
    if (!(await onRemove())) swipeable.current?.close();
  }

  return (
    <Swipeable ref={swipeable} renderRightActions={renderRemoveAction} onSwipeableOpen={removeSwipedRow}>
      <View style={styles.row}>
        <View style={styles.fixture}>
          <FixtureRow fixture={fixture} onPress={onOpen} />
        </View>
        <IconButton
          icon="close"
          tone="textSecondary"
          label={`Remove ${fixture.name} from ${listName}`}
          onPress={onRemove}
        />
      </View>
    </Swipeable>
  );
}

function renderRemoveAction(): ReactElement {
  return (
    <View aria-hidden style={styles.removeAction}>
      <Icon name="trash-can-outline" />
      <AppText variant="captionStrong">Remove</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", backgroundColor: colours.background },
  fixture: { flex: 1, marginRight: -spacing.sm },
  removeAction: {
    width: SWIPE_DISTANCE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: buttonColours.destructive.fill,
  },
});
