import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { MIN_COMPARED_FIXTURES } from "../../../domain/compare/comparison";
import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { useToast } from "../../components/feedback/ToastProvider";
import { Icon } from "../../components/Icon";
import { useAction } from "../../hooks/useAction";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { buttonColours, sizes, spacing } from "../../theme/theme";

/** Shown under the tabs while fixtures are waiting to be compared. */
export function CompareBar(): ReactElement | null {
  const { compare } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const compareSet = useObservable(compare.state);
  const restoreSet = useAction(() => compare.restoreSet(compareSet));
  const clearSet = useAction(async () => {
    await compare.clear();
    showToast({ message: "Compare cleared", action: { label: "Undo", onPress: restoreSet.run } });
  });
  const { fixtures } = compareSet;
  if (fixtures.length === 0) return null;

  const title =
    fixtures.length < MIN_COMPARED_FIXTURES
      ? "Add another to compare"
      : `Compare ${fixtures.length} fixtures`;
  const names = fixtures.map(({ name }) => name).join(" · ");
  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        aria-label={`${title}: ${names}`}
        onPress={() => navigation.navigate("Compare")}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Icon name="compare-horizontal" />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {names}
          </AppText>
        </View>
      </Pressable>
      <IconButton icon="close" label="Clear Compare" onPress={clearSet.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    backgroundColor: buttonColours.primary.edge,
  },
  button: {
    flex: 1,
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  pressed: { backgroundColor: buttonColours.primary.fill },
  labels: { flex: 1 },
});
