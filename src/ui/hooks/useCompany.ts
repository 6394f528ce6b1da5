import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { Company } from "../../domain/company/company";
import type { InventoryView } from "../../domain/inventory/InventoryView";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

/** How soon a colleague's count appears while the inventory is open. */
const INVENTORY_POLL_INTERVAL_MS = 5000;

/** Null when signed out or without a company. */
export function useSelectedCompany(): Company | null {
  return useObservable(useServices().companies.state, ({ selectedCompany }) => selectedCompany);
}

/** Reads part of the selected company's inventory. `select` returns a primitive or the result of a `get` method. */
export function useInventory<Part>(select: (view: InventoryView) => Part): Part {
  return useObservable(useServices().inventory.state, ({ view }) => select(view));
}

/** While the screen is focused and online, calls `refresh` at once and then at every interval. */
export function usePolling(refresh: () => Promise<void>, intervalMs: number): void {
  const { isOnline } = useServices().sync;
  useFocusEffect(
    useCallback(() => {
      // The cached data stays on screen, and the next interval tries again.
      const poll = (): void => void (isOnline.getSnapshot() && refresh().catch(() => undefined));
      poll();
      const timer = setInterval(poll, intervalMs);
      return () => clearInterval(timer);
    }, [isOnline, refresh, intervalMs]),
  );
}

export function useInventoryPolling(): void {
  const { inventory } = useServices();
  const pullInventory = useCallback(() => inventory.pull(), [inventory]);
  usePolling(pullInventory, INVENTORY_POLL_INTERVAL_MS);
}
