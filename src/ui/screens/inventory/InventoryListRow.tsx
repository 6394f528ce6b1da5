import { memo, type ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { InventoryThumbnail } from "../../components/company/InventoryThumbnail";
import { PendingBadge } from "../../components/company/PendingBadge";
import { useInventory } from "../../hooks/useCompany";
import { colours, sizes, spacing } from "../../theme/theme";
import { QuantityStepper } from "./QuantityStepper";

/** Below this window width the name needs the thumbnail's space. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 360;

interface InventoryListRowProps {
  readonly rowKey: string;
  readonly locationName: string;
  readonly isSelected: boolean;
  readonly onPress: (rowKey: string) => void;
}

/** Subscribes to its own row, so a count renders nothing else in the list. */
export const InventoryListRow = memo(function InventoryListRow(
  props: InventoryListRowProps,
): ReactElement | null {
  const { rowKey, locationName, isSelected, onPress } = props;
  const row = useInventory((view) => view.getRow(rowKey));
  const { width, fontScale } = useWindowDimensions();
  if (!row) return null;

  const { fixture, quantity, notes, pendingSync } = row;
  const rowName = `${fixture.name} at ${locationName}`;
  const details = [fixture.brandName, !fixture.listed && "No longer listed", notes].filter(Boolean);
  const label = [rowName, formatCount(quantity, "unit"), pendingSync && "pending", ...details].filter(
    Boolean,
  );
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={label.join(", ")}
        onPress={() => onPress(rowKey)}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        {width / fontScale >= MIN_THUMBNAIL_WINDOW_WIDTH && (
          <InventoryThumbnail
            fixture={fixture}
            size={sizes.touchTarget}
            backgroundColour={isSelected ? colours.background : colours.surface}
          />
        )}
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2}>
            {fixture.name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" tone="textSecondary" numberOfLines={1} style={styles.detailText}>
              {details.join(" · ")}
            </AppText>
            {pendingSync && <PendingBadge />}
          </View>
        </View>
      </Pressable>
      <QuantityStepper row={row} rowName={rowName} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    borderLeftWidth: 3,
    borderLeftColor: colours.transparent,
  },
  selected: { backgroundColor: colours.surface, borderLeftColor: colours.accent },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.xs,
  },
  pressed: { backgroundColor: colours.pressed },
  texts: { flex: 1 },
  details: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  detailText: { flexShrink: 1 },
});
