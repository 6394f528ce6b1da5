import { formatNumber } from "../../domain/format/numbers";
import type { IconName } from "../components/Icon";
import type { Tone } from "../theme/theme";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface SyncStatus {
  readonly label: string;
  readonly icon: IconName;
  readonly tone: Tone;
}

export function useSyncStatus(): SyncStatus {
  const { sync, writeQueue } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const phase = useObservable(sync.phase);
  const pendingCount = useObservable(sync.pendingCount);
  const failedCount = useObservable(writeQueue.state, ({ failed }) => failed.length);

  if (isOnline && phase === "syncing") return { label: "Syncing…", icon: "sync", tone: "textSecondary" };
  if (pendingCount > 0) {
    const icon = isOnline ? "cloud-upload-outline" : "cloud-off-outline";
    return { label: `${formatNumber(pendingCount)} pending`, icon, tone: "accent" };
  }
  if (failedCount > 0)
    return { label: `${formatNumber(failedCount)} failed`, icon: "alert-circle-outline", tone: "error" };
  if (!isOnline) return { label: "Offline", icon: "cloud-off-outline", tone: "textSecondary" };
  if (phase === "failed") return { label: "Can't sync", icon: "sync-alert", tone: "error" };
  return { label: "Up to date", icon: "check", tone: "textSecondary" };
}
