import type { ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import type { FixtureDetail } from "../../../domain/catalogue/fixture";
import { AppText } from "../../components/AppText";
import { FixtureThumbnail } from "../../components/catalogue/FixtureThumbnail";
import { Icon } from "../../components/Icon";
import { useIsTablet } from "../../hooks/useLayout";
import { colours, radii, sizes, spacing } from "../../theme/theme";
import { tableStyles, useIsCrowded, useLabelWidth } from "./tableLayout";

/** In a shorter window the pictures would leave too little room for the rows. */
const MIN_HEIGHT_FOR_PICTURES = 600;

interface CompareHeaderProps {
  readonly fixtures: readonly FixtureDetail[];
  readonly onPress: (fixture: FixtureDetail, isFirstColumn: boolean) => void;
}

export function CompareHeader({ fixtures, onPress }: CompareHeaderProps): ReactElement {
  const isTablet = useIsTablet();
  const hasPictures = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURES;
  const isCrowded = useIsCrowded(fixtures.length);
  const labelWidth = useLabelWidth();
  return (
    <View style={[tableStyles.columns, styles.header]}>
      <View style={{ width: labelWidth }} />
      {fixtures.map((fixture, index) => (
        <Pressable
          key={fixture.id}
          role="button"
          aria-label={`${fixture.name}, ${fixture.brandName}, options`}
          onPress={() => onPress(fixture, index === 0)}
          style={({ pressed }) => [tableStyles.cell, styles.column, pressed && styles.pressed]}
        >
          {hasPictures && (
            <View style={styles.picture}>
              <FixtureThumbnail fixture={fixture} size={isTablet ? 72 : 48} />
              <Icon name="dots-vertical" size="sm" tone="textSecondary" />
            </View>
          )}
          <AppText variant="caption" tone="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {fixture.brandName}
          </AppText>
          <AppText
            variant={isCrowded ? "captionStrong" : "strong"}
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {fixture.name}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colours.inputBorder },
  column: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm, borderRadius: radii.card },
  picture: { flexDirection: "row", alignItems: "center", marginBottom: spacing.xs },
  pressed: { backgroundColor: colours.pressed },
});
