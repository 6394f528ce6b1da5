import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Card } from "../../components/layout/Card";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { colours, radii, sizes, spacing } from "../../theme/theme";

const MAX_LOCATION_COUNT = 5;

/** The locations that hold the most units. Each opens the inventory filtered to it. */
export function StockByLocation({ companyId }: { readonly companyId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { view } = useObservable(useServices().inventory.state);
  const locations = view
    .getLocations()
    .map((location) => ({ ...location, ...view.getLocationTotals(location.id) }))
    .filter(({ unitCount }) => unitCount > 0)
    .sort((first, second) => second.unitCount - first.unitCount);
  if (locations.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={locations.length > MAX_LOCATION_COUNT ? "Largest locations" : "Stock by location"}
      />
      <Card style={styles.card}>
        {locations.slice(0, MAX_LOCATION_COUNT).map(({ id, name, unitCount }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`${name}, ${formatCount(unitCount, "unit")}`}
            onPress={() => navigation.navigate("Inventory", { companyId, locationId: id })}
            style={({ pressed }) => [styles.location, pressed && styles.pressed]}
          >
            <View style={styles.line}>
              <AppText numberOfLines={1} style={styles.name}>
                {name}
              </AppText>
              <AppText variant="figure">{formatNumber(unitCount)}</AppText>
            </View>
            <View aria-hidden>
              <ProgressBar label={name} tone="link" progress={unitCount / view.getTotals().unitCount} />
            </View>
          </Pressable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  location: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  pressed: { backgroundColor: colours.pressed },
  line: { flexDirection: "row", gap: spacing.sm },
  name: { flex: 1 },
});
