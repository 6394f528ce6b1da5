import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { BodyShape } from "../../../domain/catalogue/fixture";
import { catalogueSizes } from "../../theme/catalogueSizes";
import { spacing } from "../../theme/theme";
import { FixtureThumbnail } from "./FixtureThumbnail";

/** A row of illustrations that heads an empty state. */
export function IllustrationGroup({
  bodyShapes,
}: {
  readonly bodyShapes: readonly BodyShape[];
}): ReactElement {
  return (
    <View style={styles.group}>
      {bodyShapes.map((bodyShape) => (
        <FixtureThumbnail
          key={bodyShape}
          fixture={{ bodyShape, thumbnailKey: null }}
          size={catalogueSizes.illustration}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: spacing.sm, marginBottom: spacing.lg },
});
