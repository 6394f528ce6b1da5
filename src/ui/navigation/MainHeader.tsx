import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../components/controls/IconButton";
import { SyncStatusButton } from "../components/feedback/SyncStatusButton";
import { Wordmark } from "../components/Wordmark";
import { sizes, spacing } from "../theme/theme";

export function MainHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.status}>
        <SyncStatusButton />
      </View>
      <IconButton
        icon="download-circle-outline"
        label="Offline Downloads"
        onPress={() => navigation.navigate("Downloads")}
      />
      <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate("Settings")} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.headerHeight,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md + 2,
    paddingRight: spacing.xs,
  },
  status: { flex: 1, alignItems: "flex-end" },
});
