import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatDateTime } from "../../../domain/format/dates";
import { getAuthorName } from "../../../domain/inventory/conflicts";
import type { InventoryRow } from "../../../domain/inventory/inventory";
import { AppText } from "../../components/AppText";
import { InventoryThumbnail } from "../../components/company/InventoryThumbnail";
import { OwnedQuantityBadge } from "../../components/company/OwnedQuantityBadge";
import { PendingBadge } from "../../components/company/PendingBadge";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { SummaryRow } from "../../components/controls/SummaryRow";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { actionBarStyles } from "../../components/layout/ActionBar";
import { Card } from "../../components/layout/Card";
import { Page } from "../../components/layout/Page";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useInventory } from "../../hooks/useCompany";
import { colours, sizes, spacing } from "../../theme/theme";
import { FixtureLocationRows } from "./FixtureLocationRows";
import { QuantityStepper } from "./QuantityStepper";
import { useRowActions } from "./useRowActions";

interface InventoryRowDetailProps {
  readonly companyId: string;
  readonly rowKey: string;
  readonly isPane?: boolean;
  /** Asks to show the same fixture at another location. */
  readonly onRowChange: (rowKey: string) => void;
  readonly onDelete?: () => void;
}

export function InventoryRowDetail(props: InventoryRowDetailProps): ReactElement {
  const { companyId, rowKey, isPane, onRowChange, onDelete } = props;
  const navigation = useNavigation();
  const row = useInventory((view) => view.getRow(rowKey));
  const fixtureRows = useInventory((view) => view.getFixtureRows(row?.fixture.id ?? ""));
  const { moveUnits, deleteRow } = useRowActions(onRowChange, onDelete);
  if (!row) {
    return (
      <Page title="Inventory" isPane={isPane}>
        <StatusMessage
          icon="package-variant-remove"
          title="No longer at this location"
          message="This stock has been moved or deleted. The history says who changed it."
        />
      </Page>
    );
  }

  const { fixture, locationId } = row;
  const otherRows = fixtureRows.filter((other) => other !== row);
  const editRow = (): void => navigation.navigate("InventoryEdit", { companyId, row });
  const footer = (
    <>
      <RaisedButton
        label="Move"
        icon="swap-horizontal"
        isDisabled={row.quantity === 0}
        onPress={() => moveUnits(row)}
        style={actionBarStyles.button}
      />
      <RaisedButton
        label="Edit"
        icon="pencil-outline"
        variant="utility"
        onPress={editRow}
        style={actionBarStyles.button}
      />
    </>
  );
  return (
    <Page title={fixture.name} subtitle={fixture.brandName} isPane={isPane} footer={footer}>
      <ScrollContent contentContainerStyle={[styles.content, isPane && styles.paneContent]}>
        <CountCard row={row} />
        <SummaryRow
          icon="note-text-outline"
          label="Notes"
          description={row.notes || "None"}
          onPress={editRow}
        />
        <SummaryRow
          icon="history"
          label="History"
          onPress={() =>
            navigation.navigate("InventoryHistory", { companyId, fixtureId: fixture.id, locationId })
          }
        />
        <SummaryRow
          icon="spotlight-beam"
          label="Specifications and DMX modes"
          description={fixture.listed ? undefined : "No longer listed"}
          onPress={
            fixture.listed ? () => navigation.navigate("FixtureDetail", { fixtureId: fixture.id }) : undefined
          }
        />
        {otherRows.length > 0 && (
          <>
            <SectionHeading title="Also at" trailing={<TotalLabel fixtureId={fixture.id} />} />
            <FixtureLocationRows rows={otherRows} onPress={({ key }) => onRowChange(key)} />
          </>
        )}
        <View style={styles.deletion}>
          <SummaryRow
            icon="trash-can-outline"
            tone="error"
            label="Delete from this location"
            trailing={false}
            onPress={() => deleteRow(row)}
          />
        </View>
      </ScrollContent>
    </Page>
  );
}

function TotalLabel({ fixtureId }: { readonly fixtureId: string }): ReactElement {
  return (
    <>
      <AppText variant="caption" tone="textSecondary">
        Company total
      </AppText>
      <OwnedQuantityBadge fixtureId={fixtureId} />
    </>
  );
}

function describeLastUpdate({ lastUpdate }: InventoryRow): string {
  if (lastUpdate === null) return "Saved on this device, waiting to upload";
  return `${getAuthorName(lastUpdate.updatedByName)} · ${formatDateTime(lastUpdate.updatedAt)}`;
}

function CountCard({ row }: { readonly row: InventoryRow }): ReactElement {
  const locationName = useInventory((view) => view.getLocation(row.locationId)?.name ?? "");
  return (
    <Card style={styles.card}>
      <View style={[styles.half, styles.identity]}>
        <InventoryThumbnail
          fixture={row.fixture}
          size={1.5 * sizes.touchTarget}
          backgroundColour={colours.background}
        />
        <View style={styles.names}>
          <View style={styles.overline}>
            <AppText variant="overline" tone="textSecondary">
              Location
            </AppText>
            {row.pendingSync && <PendingBadge />}
          </View>
          <AppText variant="heading" tone="accent">
            {locationName}
          </AppText>
        </View>
      </View>
      <View style={[styles.half, styles.count]}>
        <QuantityStepper isLarge row={row} rowName={`${row.fixture.name} here`} />
        <AppText variant="caption" tone="textSecondary" style={styles.lastUpdate}>
          {describeLastUpdate(row)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  paneContent: { maxWidth: "100%" },
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
  },
  // The halves sit side by side where both fit.
  half: { flexGrow: 1, flexBasis: 5 * sizes.touchTarget },
  count: { gap: spacing.md },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  names: { flex: 1 },
  overline: { minHeight: spacing.xl, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lastUpdate: { textAlign: "center" },
  deletion: { paddingTop: spacing.lg },
});
