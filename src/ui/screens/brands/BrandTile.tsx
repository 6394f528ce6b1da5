import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { BrandStatus } from "../../../app/catalogue/DownloadService";
import type { Brand } from "../../../domain/catalogue/CatalogueIndex";
import { formatCount } from "../../../domain/format/numbers";
import { AppText } from "../../components/AppText";
import { Tile, type TileCorner } from "../../components/controls/Tile";
import { useBrandDownload } from "../../hooks/useBrandDownload";

interface StatusAppearance extends Pick<TileCorner, "icon" | "variant"> {
  readonly state: string;
  /** Precedes the brand's name in the corner button's label. */
  readonly action: string;
}

const STATUS_APPEARANCES: Readonly<Record<BrandStatus, StatusAppearance>> = {
  none: { icon: "download", state: "not downloaded", action: "Download" },
  queued: { icon: "clock-outline", state: "waiting to download", action: "Cancel download of" },
  downloading: { icon: "progress-download", state: "downloading", action: "Cancel download of" },
  done: { icon: "check", state: "downloaded", action: "Remove downloads of" },
  failed: { icon: "refresh", variant: "destructive", state: "download failed", action: "Retry download of" },
};

interface BrandTileProps {
  readonly brand: Brand;
  readonly onPress: (brand: Brand) => void;
}

export const BrandTile = memo(function BrandTile({ brand, onPress }: BrandTileProps): ReactElement {
  const { status, toggleDownload } = useBrandDownload(brand);
  const { icon, variant, state, action } = STATUS_APPEARANCES[status];
  const fixtureCount = formatCount(brand.fixtureCount, "fixture");
  const tone = status === "done" ? "background" : "text";
  return (
    <Tile
      label={`${brand.name}, ${fixtureCount}, ${state}`}
      variant={status === "done" ? "accent" : "neutral"}
      corner={{ icon, variant, label: `${action} ${brand.name}`, onPress: toggleDownload }}
      onPress={() => onPress(brand)}
    >
      <AppText variant="strong" tone={tone} style={styles.text}>
        {brand.name}
      </AppText>
      <AppText variant="caption" tone={tone} style={styles.text}>
        {fixtureCount}
      </AppText>
    </Tile>
  );
});

const styles = StyleSheet.create({ text: { maxWidth: "100%", textAlign: "center" } });
