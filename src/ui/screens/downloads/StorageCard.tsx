import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import type { Brand } from "../../../domain/catalogue/CatalogueIndex";
import { formatBytes, formatCount, formatNumber } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { catalogueSizes } from "../../theme/catalogueSizes";
import { colours, spacing } from "../../theme/theme";
import { useStorageUsage } from "./useStorageUsage";

/** How much of the catalogue, whose brands are `brands`, is on the device. */
export function StorageCard({ brands }: { readonly brands: readonly Brand[] }): ReactElement {
  const { fixtureCount, brandCount, byteCount } = useStorageUsage();
  const totalCount = brands.reduce((sum, brand) => sum + brand.fixtureCount, 0);
  const percentage = Math.min(100, Math.floor((100 * fixtureCount) / Math.max(1, totalCount)));
  const isComplete = percentage === 100;
  return (
    <Card style={styles.card}>
      <View aria-hidden>
        <CircularProgress
          size={catalogueSizes.progressRing}
          width={catalogueSizes.progressRingStroke}
          fill={percentage}
          rotation={0}
          lineCap="round"
          tintColor={isComplete ? colours.success : colours.accent}
          backgroundColor={colours.divider}
        >
          {() =>
            isComplete ? (
              <Icon name="check" size="xl" tone="success" />
            ) : (
              <AppText variant="figureHeading" allowFontScaling={false}>{`${percentage}%`}</AppText>
            )
          }
        </CircularProgress>
      </View>
      <View accessible style={styles.labels}>
        <AppText variant="heading">{`${formatCount(fixtureCount, "fixture")} offline`}</AppText>
        <AppText tone="textSecondary">
          {`${formatNumber(brandCount)} of ${formatCount(brands.length, "brand")}`}
        </AppText>
        <AppText tone="textSecondary">{`${formatBytes(byteCount)} of storage used`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.lg },
  labels: { flex: 1 },
});
