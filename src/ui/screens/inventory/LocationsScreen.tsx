import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../../domain/format/numbers";
import type { StockLocation } from "../../../domain/inventory/inventory";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { PendingBadge } from "../../components/company/PendingBadge";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { Icon } from "../../components/Icon";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { useLocationDialogs } from "../../editors/useLocationDialogs";
import { useAction } from "../../hooks/useAction";
import { useInventory } from "../../hooks/useCompany";
import { useDialogs } from "../../hooks/useDialogs";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { spacing } from "../../theme/theme";

export function LocationsScreen({ route }: StackScreenProps<"Locations">): ReactElement {
  const locations = useInventory((view) => view.getLocations());
  const { createLocation } = useLocationDialogs();
  const footer = (
    <RaisedButton
      label="Add location"
      icon="plus"
      variant="accent"
      onPress={createLocation}
      style={actionBarStyles.button}
    />
  );
  return (
    <CompanyGuard companyId={route.params.companyId} title="Locations">
      {(company) => (
        <Page title="Locations" subtitle={company.name} footer={footer}>
          {locations.length === 0 ? (
            <StatusMessage
              icon="map-marker-multiple-outline"
              title="No locations yet"
              message="A location is anywhere fixtures are kept: a warehouse, a van, a venue or the repair bench."
            />
          ) : (
            <FlashList
              data={locations}
              keyExtractor={({ id }) => id}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => <LocationRow location={item} />}
              contentContainerStyle={styles.list}
            />
          )}
        </Page>
      )}
    </CompanyGuard>
  );
}

function LocationRow({ location }: { readonly location: StockLocation }): ReactElement {
  const { inventoryEdits } = useServices();
  const { chooseOption, confirmAction } = useDialogs();
  const { chooseLocation, renameLocation } = useLocationDialogs();
  const { unitCount, rowCount } = useInventory((view) => view.getLocationTotals(location.id));
  const { id, name, pendingSync } = location;

  async function deleteLocation(): Promise<void> {
    const units = formatCount(unitCount, "unit");
    const destinationId =
      unitCount === 0
        ? null
        : await chooseLocation({
            title: "Where does the stock go?",
            message: `${name} holds ${units}. Choose the location that takes them.`,
            excludedLocationId: id,
          });
    if (unitCount > 0 && destinationId === null) return;
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: `${unitCount > 0 ? `Its ${units} will move, and the` : "The"} location will be removed for everyone in the company.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) await inventoryEdits.deleteLocation(id, destinationId);
  }

  const menu = useAction(async () => {
    const runAction = await chooseOption({
      title: name,
      options: [
        { value: () => renameLocation(location), label: "Rename", icon: "pencil-outline" },
        { value: deleteLocation, label: "Delete location", icon: "trash-can-outline", isDestructive: true },
      ],
    });
    await runAction?.();
  });

  return (
    <View style={[layoutStyles.readableColumn, styles.item]}>
      <SummaryRow
        icon="map-marker-outline"
        label={name}
        description={
          rowCount === 0 ? "Empty" : `${formatCount(unitCount, "unit")} · ${formatCount(rowCount, "model")}`
        }
        trailing={
          <>
            {pendingSync && <PendingBadge />}
            <Icon name="dots-vertical" size="md" tone="textSecondary" />
          </>
        }
        onPress={menu.run}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.md },
  item: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
