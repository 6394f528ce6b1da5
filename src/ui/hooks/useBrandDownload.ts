import type { BrandStatus } from "../../app/catalogue/DownloadService";
import type { Brand } from "../../domain/catalogue/CatalogueIndex";
import { formatCount } from "../../domain/format/numbers";
import { useAction } from "./useAction";
import { useDialogs } from "./useDialogs";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface BrandDownload {
  readonly status: BrandStatus;
  /** Downloads or retries the brand, cancels its download, or asks to remove it, as `status` allows. */
  readonly toggleDownload: () => void;
}

export function useBrandDownload(brand: Brand): BrandDownload {
  const { catalogue, downloads } = useServices();
  const { confirmAction } = useDialogs();
  const getStatus = (): BrandStatus => downloads.getBrandStatus(brand.id);
  // The status follows both the running download and what a sync or removal stores.
  useObservable(catalogue.state, getStatus);
  const status = useObservable(downloads.state, getStatus);

  const toggle = useAction(async () => {
    if (status === "none" || status === "failed") return downloads.downloadBrand(brand.id);
    const isConfirmed =
      !catalogue.state.getSnapshot().storedBrands.has(brand.id) ||
      (await confirmAction({
        title: `Remove ${brand.name} downloads?`,
        message: `${formatCount(brand.fixtureCount, "fixture")}, with photos and manuals, will open only with a connection. Favourites and plans stay on this device.`,
        confirmLabel: "Remove downloads",
        isDestructive: true,
      }));
    if (isConfirmed) await downloads.removeBrand(brand.id);
  });

  return { status, toggleDownload: () => void toggle.run() };
}
