import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatList } from "../../../domain/format/text";
import { useAction } from "../../hooks/useAction";
import { useFileExport } from "../../hooks/useFileExport";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { TextButton } from "../controls/TextButton";
import { Notice } from "./Notice";

export function UnreadableDataNotice(): ReactElement | null {
  const { documents } = useServices();
  const unreadableDocuments = useObservable(documents.unreadableDocuments);
  const { exportFile } = useFileExport();
  const archive = useAction(() => documents.archiveDamagedDocuments());
  if (unreadableDocuments.length === 0) return null;

  const labels = formatList([...new Set(unreadableDocuments.map(({ label }) => label))]);
  const isDamaged = unreadableDocuments.some(({ reason }) => reason === "damaged");
  const exportCopy = (): Promise<boolean> =>
    exportFile(() => ({
      format: "json",
      baseName: "Rigbook unreadable data",
      text: JSON.stringify(unreadableDocuments, null, 2),
    }));

  return (
    <View style={styles.container}>
      {isDamaged ? (
        <Notice
          kind="warning"
          title={`Some of your ${labels} couldn't be read`}
          message="The damaged data is kept on this device. Export a copy to send to support."
        >
          <TextButton label="Export a copy" onPress={exportCopy} />
          <TextButton label="Dismiss" onPress={archive.run} />
        </Notice>
      ) : (
        <Notice
          kind="warning"
          title={`Update Rigbook to open all your ${labels}`}
          message="A newer version of the app saved them. They are safe on this device."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.md, paddingTop: spacing.sm } });
