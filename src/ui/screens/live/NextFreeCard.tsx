import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatAddress } from "../../../domain/dmx/address";
import { formatShortAddress, type LiveResult } from "../../../domain/live/liveCalculation";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/controls/TextButton";
import { largeFigureStyle } from "../../theme/dipTheme";
import { colours, radii, spacing } from "../../theme/theme";

interface NextFreeCardProps {
  readonly result: LiveResult;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly onContinue: () => void;
}

export function NextFreeCard({ result, isSelected, onPress, onContinue }: NextFreeCardProps): ReactElement {
  const { nextFree, nextUnit, footprint } = result;
  const addressText = formatShortAddress(nextFree);
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={`Next free address ${addressText}`}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.address, pressed && styles.pressed]}
        >
          <AppText variant="overline" tone="textSecondary">
            Next free address
          </AppText>
          <AppText tone="accent" maxFontSizeMultiplier={1.2} style={largeFigureStyle}>
            {addressText}
          </AppText>
        </Pressable>
        <TextButton icon="arrow-up-left" label="Start here" onPress={onContinue} />
      </View>
      {nextUnit.universe !== nextFree.universe && (
        <AppText variant="caption" tone="textSecondary" style={styles.note}>
          {`Another ${footprint}-channel unit doesn't fit there. It would start at ${formatAddress(nextUnit)}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colours.surface,
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.accent },
  row: { flexDirection: "row", alignItems: "center" },
  address: { flex: 1, padding: spacing.md, paddingBottom: spacing.sm },
  pressed: { backgroundColor: colours.pressed },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
