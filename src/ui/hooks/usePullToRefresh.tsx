import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { colours } from "../theme/theme";
import { useServices } from "./useServices";

/** Returns a list's `refreshControl`, which runs a sync. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { sync } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colours.accent}
      colors={[colours.accent]}
      progressBackgroundColor={colours.surface}
    />
  );
}
