import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Brand } from "../../../domain/catalogue/CatalogueIndex";
import { searchBrands } from "../../../domain/search/searchBrands";
import { BrandListingMessage, NoBrandsMessage } from "../../components/catalogue/BrandListMessages";
import { DownloadStatus } from "../../components/catalogue/DownloadStatus";
import { SearchField } from "../../components/forms/SearchField";
import { AboveKeyboard } from "../../components/layout/AboveKeyboard";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { useBrandListing, useKnownBrands } from "../../hooks/useBrandListing";
import { useIsTablet } from "../../hooks/useLayout";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useScrollReset } from "../../hooks/useScrollReset";
import type { TabParamList } from "../../navigation/routes";
import { catalogueSizes } from "../../theme/catalogueSizes";
import { spacing } from "../../theme/theme";
import { createBrandRows, type BrandRow } from "./brandRows";
import { BrandTile } from "./BrandTile";

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = useIsTablet() ? catalogueSizes.minTabletBrandTileWidth : catalogueSizes.minBrandTileWidth;
  return Math.max(1, Math.floor((width - spacing.md) / (tileWidth * Math.max(1, fontScale))));
}

export function BrandsScreen(): ReactElement {
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const brands = useKnownBrands();
  const listing = useBrandListing(brands === null);
  const columnCount = useColumnCount();
  const refreshControl = usePullToRefresh();
  const [text, setText] = useState("");
  const listRef = useScrollReset<BrandRow>(text);
  const rows = useMemo(
    () => createBrandRows(searchBrands(brands ?? [], text), columnCount),
    [brands, text, columnCount],
  );
  const openBrand = useCallback(
    ({ id }: Brand) => navigation.navigate("Fixtures", { brandId: id }),
    [navigation],
  );

  if (brands === null) return <BrandListingMessage listing={listing} />;

  function renderRow({ heading, brands: rowBrands }: BrandRow): ReactElement {
    return (
      <View style={styles.row}>
        {heading !== null && <SectionHeading title={heading} />}
        <View style={styles.tiles}>
          {Array.from({ length: columnCount }, (_, index) => (
            <View key={index} style={styles.cell}>
              {rowBrands[index] && <BrandTile brand={rowBrands[index]} onPress={openBrand} />}
            </View>
          ))}
        </View>
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.field}>
        <SearchField label="Find a brand" value={text} onChange={setText} />
      </View>
      <View style={styles.fill}>
        {rows.length === 0 ? (
          <AboveKeyboard>
            <NoBrandsMessage onClear={() => setText("")} />
          </AboveKeyboard>
        ) : (
          <FlashList
            ref={listRef}
            data={rows}
            getItemType={({ heading }) => (heading === null ? "tiles" : "heading")}
            renderItem={({ item }) => renderRow(item)}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </View>
      <DownloadStatus />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  field: { padding: spacing.md, paddingBottom: spacing.sm },
  row: { gap: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.sm },
  tiles: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1, flexDirection: "row" },
});
