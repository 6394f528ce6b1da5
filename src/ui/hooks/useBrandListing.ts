import { useEffect, useState } from "react";
import type { Brand, BrandSizes } from "../../domain/catalogue/CatalogueIndex";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface BrandListingLoad {
  /** The server's brands with their download sizes; null until they are first fetched. */
  readonly brands: readonly (Brand & BrandSizes)[] | null;
  readonly status: "loading" | "offline" | "failed";
  readonly retry: () => void;
}

export function useHasStoredBrands(): boolean {
  return useObservable(useServices().catalogue.state, ({ storedBrands }) => storedBrands.size > 0);
}

/** Returns the brands that the device knows of, A–Z, without a request. */
export function useKnownBrands(): readonly Brand[] | null {
  const { catalogue, downloads } = useServices();
  const indexedBrands = useObservable(catalogue.state, ({ index }) => index?.brands);
  const listedBrands = useObservable(downloads.listing, (listing) => listing?.brands);
  return indexedBrands ?? listedBrands ?? null;
}

/** While `isNeeded`, keeps the listing as recent as the stored index. `status` explains null `brands`. */
export function useBrandListing(isNeeded: boolean = true): BrandListingLoad {
  const { catalogue, downloads, sync } = useServices();
  const listing = useObservable(downloads.listing);
  const cursor = useObservable(catalogue.state, ({ index }) => index?.cursor);
  const isOnline = useObservable(sync.isOnline);
  const [attemptCount, setAttemptCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!isNeeded || !isOnline) return;
    const controller = new AbortController();
    downloads.loadListing(controller.signal).catch(() => setHasFailed(!controller.signal.aborted));
    return () => controller.abort();
  }, [downloads, isNeeded, isOnline, cursor, attemptCount]);

  function retry(): void {
    setHasFailed(false);
    setAttemptCount((count) => count + 1);
  }

  const onlineStatus = hasFailed ? "failed" : "loading";
  return { brands: listing?.brands ?? null, status: isOnline ? onlineStatus : "offline", retry };
}
