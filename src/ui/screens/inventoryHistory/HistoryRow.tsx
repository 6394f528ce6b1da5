import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getAuthorName } from "../../../domain/inventory/conflicts";
import {
  describeAction,
  describeLoss,
  describeNotesChange,
  formatQuantityChange,
  type HistoryAction,
  type HistoryEntry,
} from "../../../domain/inventory/history";
import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { colours, radii, spacing } from "../../theme/theme";

/** A shorter delay is a slow upload or a clock error, not an offline edit. */
const MIN_UPLOAD_DELAY_MINUTES = 5;

const ACTION_ICONS: Readonly<Record<HistoryAction, IconName>> = {
  set: "pencil-outline",
  delete: "trash-can-outline",
  import: "file-import-outline",
  move_out: "tray-arrow-up",
  move_in: "tray-arrow-down",
  create_location: "map-marker-plus-outline",
  rename_location: "map-marker-outline",
  delete_location: "map-marker-remove-outline",
  restore_location: "map-marker-check-outline",
};

function formatTimes({ updatedAt, receivedAt }: HistoryEntry): string {
  const uploadTime = format(receivedAt, "HH:mm");
  if (differenceInMinutes(receivedAt, updatedAt) < MIN_UPLOAD_DELAY_MINUTES) return uploadTime;
  return `${format(updatedAt, isSameDay(updatedAt, receivedAt) ? "HH:mm" : "d MMM, HH:mm")}, uploaded ${uploadTime}`;
}

export const HistoryRow = memo(function HistoryRow({
  entry,
}: {
  readonly entry: HistoryEntry;
}): ReactElement {
  const { fixture, lost } = entry;
  const quantityChange = formatQuantityChange(entry);
  const notesChange = describeNotesChange(entry);
  return (
    <View accessible style={styles.row}>
      <View style={styles.iconDisc}>
        <Icon
          name={lost ? "alert-outline" : ACTION_ICONS[entry.action]}
          size="md"
          tone={lost ? "accent" : "link"}
        />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="strong" style={styles.texts}>
            {fixture ? `${fixture.brandName} ${fixture.name}` : entry.locationName}
          </AppText>
          {quantityChange !== null && (
            <AppText variant="figure" tone={lost ? "textSecondary" : "text"} style={lost && styles.lostValue}>
              {quantityChange}
            </AppText>
          )}
        </View>
        <AppText variant="caption">{describeAction(entry)}</AppText>
        {notesChange !== null && <AppText variant="caption">{notesChange}</AppText>}
        {lost && (
          <AppText variant="captionStrong" tone="accent">
            {describeLoss(entry)}
          </AppText>
        )}
        <AppText variant="caption" tone="textSecondary">
          {`${getAuthorName(entry.userName)} · ${formatTimes(entry)}`}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
  },
  iconDisc: { padding: spacing.sm, borderRadius: radii.pill, backgroundColor: colours.surface },
  texts: { flex: 1 },
  titleLine: { flexDirection: "row", gap: spacing.sm },
  lostValue: { textDecorationLine: "line-through" },
});
