import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { Brand } from "../../../domain/catalogue/CatalogueIndex";
import { searchBrands } from "../../../domain/search/searchBrands";
import { BrandListingMessage, NoBrandsMessage } from "../../components/catalogue/BrandListMessages";
import { DownloadStatus } from "../../components/catalogue/DownloadStatus";
import { IconButton } from "../../components/controls/IconButton";
import { SearchField } from "../../components/forms/SearchField";
import { Page } from "../../components/layout/Page";
import { FormScrollView } from "../../components/layout/ScrollContent";
import { SectionHeading } from "../../components/layout/SectionHeading";
import { SplitView } from "../../components/layout/SplitView";
import { useAction } from "../../hooks/useAction";
import { useBrandListing, useKnownBrands, type BrandListingLoad } from "../../hooks/useBrandListing";
import { useDialogs } from "../../hooks/useDialogs";
import { useIsTablet, useIsWideLayout } from "../../hooks/useLayout";
import { useScrollReset } from "../../hooks/useScrollReset";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/theme";
import { BrandDownloadRow } from "./BrandDownloadRow";
import { DownloadOverview } from "./DownloadOverview";
import { useStorageUsage } from "./useStorageUsage";

function RemoveAllButton(): ReactElement {
  const { downloads } = useServices();
  const { confirmAction } = useDialogs();
  const { byteCount } = useStorageUsage();
  const removeAll = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Remove all downloads?",
      message:
        "Fixtures, photos and manuals will open only with a connection. Favourites and plans stay on this device.",
      confirmLabel: "Remove downloads",
      isDestructive: true,
    });
    if (isConfirmed) await downloads.removeEverything();
  });
  return (
    <IconButton
      icon="trash-can-outline"
      label="Remove all downloads"
      isDisabled={byteCount === 0 || removeAll.isRunning}
      onPress={() => void removeAll.run()}
    />
  );
}

interface DownloadListProps {
  readonly brands: readonly Brand[];
  readonly listedBrands: BrandListingLoad["brands"];
}

function DownloadList({ brands, listedBrands }: DownloadListProps): ReactElement {
  const isWide = useIsWideLayout();
  const isTablet = useIsTablet();
  const [text, setText] = useState("");
  const listRef = useScrollReset<Brand>(text);
  const matches = useMemo(() => searchBrands(brands, text), [brands, text]);
  const sizesById = useMemo(() => new Map(listedBrands?.map((brand) => [brand.id, brand])), [listedBrands]);

  const overview = (
    <DownloadOverview hasTwoColumns={isTablet && !isWide} brands={brands} listedBrands={listedBrands} />
  );
  const brandList = (
    <FlashList
      ref={listRef}
      data={matches}
      numColumns={isTablet ? 2 : 1}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <BrandDownloadRow brand={item} sizes={sizesById.get(item.id)} />}
      ListHeaderComponent={
        <>
          {/* While searching, the overview would push the matches under the keyboard. */}
          {!isWide && text === "" && overview}
          <View style={styles.header}>
            <SectionHeading title="Brands" />
            <SearchField label="Find a brand" value={text} onChange={setText} />
          </View>
        </>
      }
      ListEmptyComponent={<NoBrandsMessage onClear={() => setText("")} />}
      contentContainerStyle={styles.list}
      renderScrollComponent={FormScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
  return isWide ? <SplitView list={<ScrollView>{overview}</ScrollView>} detail={brandList} /> : brandList;
}

export function DownloadsScreen(): ReactElement {
  const listing = useBrandListing();
  const brands = useKnownBrands();
  return (
    <Page title="Offline Downloads" headerActions={<RemoveAllButton />}>
      <View style={styles.fill}>
        {brands ? (
          <DownloadList brands={brands} listedBrands={listing.brands} />
        ) : (
          <BrandListingMessage listing={listing} />
        )}
      </View>
      <DownloadStatus />
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.sm },
  list: { paddingBottom: spacing.sm },
});
