import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Company } from "../../../domain/company/company";
import { CompanyGuard } from "../../components/company/CompanyGuard";
import { FirstSyncStatus } from "../../components/company/FirstSyncStatus";
import { RaisedButton } from "../../components/controls/RaisedButton";
import { StatusMessage } from "../../components/feedback/StatusMessage";
import { SyncStatusButton } from "../../components/feedback/SyncStatusButton";
import { ActionBar, actionBarStyles } from "../../components/layout/ActionBar";
import { Page } from "../../components/layout/Page";
import { layoutStyles } from "../../components/layout/ScrollContent";
import { SplitView } from "../../components/layout/SplitView";
import { useAddToInventory } from "../../hooks/useAddToInventory";
import { useInventory, useInventoryPolling } from "../../hooks/useCompany";
import { useFixturePicker } from "../../hooks/useFixturePicker";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import type { StackScreenProps } from "../../navigation/routes";
import { InventoryBrowser } from "./InventoryBrowser";
import { InventoryHeaderActions } from "./InventoryHeaderActions";
import { InventoryNotices } from "./InventoryNotices";
import { InventoryRowDetail } from "./InventoryRowDetail";

export function InventoryScreen({ route }: StackScreenProps<"Inventory">): ReactElement {
  const { companyId, locationId } = route.params;
  useInventoryPolling();
  return (
    <CompanyGuard companyId={companyId} title="Inventory">
      {(company) => (
        <Page
          title="Inventory"
          subtitle={company.name}
          headerActions={<InventoryHeaderActions company={company} />}
        >
          <InventoryContent company={company} initialLocationId={locationId} />
        </Page>
      )}
    </CompanyGuard>
  );
}

interface InventoryContentProps {
  readonly company: Company;
  readonly initialLocationId: string | undefined;
}

function InventoryContent({ company, initialLocationId }: InventoryContentProps): ReactElement {
  const companyId = company.id;
  const navigation = useNavigation();
  const { inventory } = useServices();
  const isWide = useIsWideLayout();
  const { pickFixtureSummary } = useFixturePicker();
  const addToInventory = useAddToInventory();
  const status = useObservable(inventory.state, (state) => state.status);
  const isEmpty = useInventory((view) => view.getTotals().rowCount === 0);
  const [locationId, setLocationId] = useState(initialLocationId);
  const [chosenRowKey, setChosenRowKey] = useState<string | null>(null);
  const firstRowKey = useInventory((view) => {
    const groups = view.getGroups().filter(({ location }) => location.id === (locationId ?? location.id));
    return groups.find(({ entries }) => entries.length > 0)?.entries[0]?.key ?? null;
  });
  // The choice is kept, so that a colleague's change never puts another row under the pane's + and −.
  if (isWide && chosenRowKey === null && firstRowKey !== null) setChosenRowKey(firstRowKey);
  const selectRow = useCallback(
    (rowKey: string) =>
      isWide ? setChosenRowKey(rowKey) : navigation.navigate("InventoryRow", { companyId, rowKey }),
    [isWide, navigation, companyId],
  );

  function filterByLocation(chosenId: string | undefined): void {
    setLocationId(chosenId);
    if (chosenId !== undefined) setChosenRowKey(null);
  }

  async function addFixture(): Promise<void> {
    const summary = await pickFixtureSummary({ title: "Add to inventory" });
    if (summary) await addToInventory(summary, locationId);
  }

  if (status !== "ready") {
    return (
      <FirstSyncStatus
        subject="the inventory"
        hasFailed={status === "unavailable"}
        onRetry={() => inventory.pull()}
      />
    );
  }
  if (isEmpty) {
    return (
      <>
        <InventoryNotices />
        <StatusMessage
          icon="warehouse"
          title="No stock yet"
          message="Add the fixtures that the company owns, or import the spreadsheet you already keep."
        >
          <RaisedButton label="Add fixture" icon="plus" variant="accent" onPress={addFixture} />
          <RaisedButton
            label="Import a stock list"
            icon="file-import-outline"
            onPress={() => navigation.navigate("StockImport", { companyId })}
          />
        </StatusMessage>
      </>
    );
  }
  return (
    <SplitView
      list={
        <>
          <View style={[layoutStyles.readableColumn, styles.browser]}>
            <InventoryBrowser
              locationId={locationId}
              onLocationChange={filterByLocation}
              selectedRowKey={isWide ? chosenRowKey : null}
              onSelect={selectRow}
            />
          </View>
          <ActionBar>
            <View style={actionBarStyles.button}>
              <SyncStatusButton />
            </View>
            <RaisedButton
              label="Add fixture"
              icon="plus"
              variant="accent"
              onPress={addFixture}
              style={actionBarStyles.button}
            />
          </ActionBar>
        </>
      }
      detail={
        chosenRowKey === null ? (
          <StatusMessage
            icon="map-marker-outline"
            title="Nothing at this location"
            message="Add a fixture, or move units here."
          />
        ) : (
          <InventoryRowDetail
            isPane
            companyId={companyId}
            rowKey={chosenRowKey}
            onDelete={() => setChosenRowKey(null)}
            onRowChange={setChosenRowKey}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ browser: { flex: 1 } });
