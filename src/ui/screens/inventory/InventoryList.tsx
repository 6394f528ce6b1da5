import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import type { ListEntry, LocationGroup } from "../../../domain/inventory/grouping";
import { AppText } from "../../components/AppText";
import { PendingBadge } from "../../components/company/PendingBadge";
import { Icon } from "../../components/Icon";
import { useInventory } from "../../hooks/useCompany";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { colours, spacing } from "../../theme/theme";
import { InventoryListRow } from "./InventoryListRow";

type ListItem = LocationGroup | ListEntry;

interface InventoryListProps {
  readonly groups: readonly LocationGroup[];
  readonly selectedRowKey: string | null;
  readonly onSelect: (rowKey: string) => void;
}

function isGroup(item: ListItem): item is LocationGroup {
  return "entries" in item;
}

function getItemKey(item: ListItem): string {
  return isGroup(item) ? item.location.id : item.key;
}

function flattenGroups(groups: readonly LocationGroup[]): { items: ListItem[]; headerIndexes: number[] } {
  const items: ListItem[] = [];
  const headerIndexes: number[] = [];
  for (const group of groups) {
    headerIndexes.push(items.length);
    items.push(group);
    for (const entry of group.entries) items.push(entry);
  }
  return { items, headerIndexes };
}

export function InventoryList({ groups, selectedRowKey, onSelect }: InventoryListProps): ReactElement {
  const refreshControl = usePullToRefresh();
  const { items, headerIndexes } = useMemo(() => flattenGroups(groups), [groups]);
  const namesByLocationId = useMemo(
    () => new Map(groups.map(({ location }) => [location.id, location.name])),
    [groups],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={(item) => (isGroup(item) ? "location" : "row")}
      stickyHeaderIndices={headerIndexes}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item }) =>
        isGroup(item) ? (
          <LocationHeader group={item} />
        ) : (
          <InventoryListRow
            rowKey={item.key}
            locationName={namesByLocationId.get(item.locationId) ?? ""}
            isSelected={item.key === selectedRowKey}
            onPress={onSelect}
          />
        )
      }
    />
  );
}

function LocationHeader({ group }: { readonly group: LocationGroup }): ReactElement {
  const { location, entries } = group;
  const unitCount = useInventory((view) => view.countGroupUnits(group));
  return (
    <View style={styles.header}>
      <Icon name="map-marker" size="md" tone="accent" />
      <AppText role="heading" variant="strong" tone="accent" numberOfLines={1} style={styles.locationName}>
        {location.name}
      </AppText>
      {location.pendingSync && <PendingBadge />}
      <AppText variant="figureCaption" tone="textSecondary" style={styles.total}>
        {entries.length === 0 ? "Empty" : formatCount(unitCount, "unit")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colours.divider,
    backgroundColor: colours.background,
  },
  locationName: { flexShrink: 1 },
  total: { flexGrow: 1, flexShrink: 0, paddingLeft: spacing.sm, textAlign: "right" },
});
