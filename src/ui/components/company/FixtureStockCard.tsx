import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { formatCount, formatNumber } from "../../../domain/format/numbers";
import { sumQuantities } from "../../../domain/inventory/inventory";
import { useInventory, useSelectedCompany } from "../../hooks/useCompany";
import { useDialogs } from "../../hooks/useDialogs";
import { SummaryRow } from "../controls/SummaryRow";

/** More would push the channel table down the page. */
const MAX_NAMED_LOCATION_COUNT = 3;

/** Where the selected company's units of a fixture are. Renders nothing when it has no rows. */
export function FixtureStockCard({ fixtureId }: { readonly fixtureId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { chooseOption } = useDialogs();
  const company = useSelectedCompany();
  const rows = useInventory((view) => view.getFixtureRows(fixtureId));
  const locations = useInventory((view) => view.getLocations());
  if (!company || rows.length === 0) return null;

  const companyId = company.id;
  const title = `In stock at ${company.name}`;
  const holdings = rows
    .map((row) => ({ ...row, locationName: locations.find(({ id }) => id === row.locationId)?.name ?? "" }))
    .sort((first, second) => second.quantity - first.quantity);
  const phrases = holdings
    .slice(0, MAX_NAMED_LOCATION_COUNT)
    .map(({ locationName, quantity }) => `${formatNumber(quantity)} at ${locationName}`);
  if (holdings.length > phrases.length)
    phrases.push(formatCount(holdings.length - phrases.length, "more location"));

  async function openRow(): Promise<void> {
    const options = holdings.map(({ key, locationName, quantity, notes }) => ({
      value: key,
      label: locationName,
      description: notes || undefined,
      detail: formatCount(quantity, "unit"),
      icon: "map-marker-outline" as const,
    }));
    const rowKey = options.length === 1 ? options[0]?.value : await chooseOption({ title, options });
    if (rowKey) navigation.navigate("InventoryRow", { companyId, rowKey });
  }

  return (
    <SummaryRow
      icon="warehouse"
      tone="success"
      label={title}
      description={phrases.join("\n")}
      value={`× ${formatNumber(sumQuantities(rows))}`}
      valueTone="success"
      onPress={openRow}
    />
  );
}
