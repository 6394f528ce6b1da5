import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";

export interface StorageUsage {
  /** The fixtures that open without a connection. */
  readonly fixtureCount: number;
  readonly brandCount: number;
  /** Fixture details, photos and manuals. */
  readonly byteCount: number;
}

function sumNumbers(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0);
}

export function useStorageUsage(): StorageUsage {
  const { catalogue, media } = useServices();
  const { index, storedBrands, storedPins } = useObservable(catalogue.state);
  const { byteCountsByKey } = useObservable(media.state);
  // A pin outlives the download of its brand until the next sync.
  const separatePins = [...storedPins.values()].filter(
    ({ id }) => !storedBrands.has(index?.getSummary(id)?.brandId ?? ""),
  );
  const bundles = [...storedBrands.values(), ...separatePins];
  return {
    fixtureCount: sumNumbers(bundles.map(({ fixtureCount }) => fixtureCount)),
    brandCount: storedBrands.size,
    byteCount: sumNumbers([...bundles.map(({ byteCount }) => byteCount), ...byteCountsByKey.values()]),
  };
}

/** Returns the size of the brand's stored fixtures and cached files. */
export function useBrandByteCount(brandId: string): number {
  const { catalogue, media } = useServices();
  const bundle = useObservable(catalogue.state, ({ storedBrands }) => storedBrands.get(brandId));
  const mediaByteCount = useObservable(media.state, ({ byteCountsByKey }) =>
    sumNumbers((bundle?.mediaFiles ?? []).map(({ fileKey }) => byteCountsByKey.get(fileKey) ?? 0)),
  );
  return (bundle?.byteCount ?? 0) + mediaByteCount;
}
