import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import { type LocationGroup, searchGroups } from "../../../domain/inventory/grouping";
import { AppText } from "../../components/AppText";
import { Chip } from "../../components/controls/Chip";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { SearchField } from "../../components/forms/SearchField";
import { AboveKeyboard } from "../../components/layout/AboveKeyboard";
import { useLocationDialogs } from "../../editors/useLocationDialogs";
import { useInventory } from "../../hooks/useCompany";
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useDialogs } from "../../hooks/useDialogs";
import { spacing } from "../../theme/theme";
import { InventoryList } from "./InventoryList";
import { InventoryNotices } from "./InventoryNotices";

interface InventoryBrowserProps {
  /** Undefined shows every location. */
  readonly locationId: string | undefined;
  readonly onLocationChange: (locationId: string | undefined) => void;
  readonly selectedRowKey: string | null;
  readonly onSelect: (rowKey: string) => void;
}

/** The search field, location filter, total and list. */
export function InventoryBrowser(props: InventoryBrowserProps): ReactElement {
  const { locationId, onLocationChange, selectedRowKey, onSelect } = props;
  const { chooseOption } = useDialogs();
  const { listLocationOptions } = useLocationDialogs();
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText, SEARCH_DEBOUNCE_MS);
  const allGroups = useInventory((view) => view.getGroups());
  const location = useInventory((view) => view.getLocation(locationId ?? ""));
  const groups = useMemo(
    () =>
      searchGroups(
        location ? allGroups.filter((group) => group.location === location) : allGroups,
        searchText,
      ),
    [allGroups, location, searchText],
  );

  async function chooseLocation(): Promise<void> {
    const chosenId = await chooseOption({ title: "Show one location", options: listLocationOptions() });
    if (chosenId !== null) onLocationChange(chosenId);
  }

  function clearFilters(): void {
    setTypedText("");
    onLocationChange(undefined);
  }

  return (
    <>
      <InventoryNotices />
      <View style={styles.controls}>
        <SearchField label="Search the inventory" value={typedText} onChange={setTypedText} />
        <View style={styles.filters}>
          <View style={styles.chip}>
            <Chip
              label={location?.name ?? "All locations"}
              accessibilityLabel={location ? `${location.name}. Show all locations` : "Filter by location"}
              isSelected={location !== undefined}
              trailingIcon={location ? "close" : "chevron-down"}
              onPress={location ? () => onLocationChange(undefined) : chooseLocation}
            />
          </View>
          <ListTotal groups={groups} />
        </View>
      </View>
      {groups.length > 0 ? (
        // A new filter starts at the top.
        <InventoryList
          key={`${location?.id}/${searchText}`}
          groups={groups}
          selectedRowKey={selectedRowKey}
          onSelect={onSelect}
        />
      ) : (
        <AboveKeyboard>
          <StatusMessage
            icon="magnify-close"
            title="No fixtures match"
            message="Search by name, brand, notes or location."
          >
            <RaisedButton label="Clear filters" onPress={clearFilters} />
          </StatusMessage>
        </AboveKeyboard>
      )}
    </>
  );
}

function ListTotal({ groups }: { readonly groups: readonly LocationGroup[] }): ReactElement {
  const unitCount = useInventory((view) =>
    groups.reduce((sum, group) => sum + view.countGroupUnits(group), 0),
  );
  return (
    <AppText variant="captionStrong" tone="textSecondary">
      {`Total ${formatCount(unitCount, "unit")}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
  filters: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  chip: { flexShrink: 1 },
});
