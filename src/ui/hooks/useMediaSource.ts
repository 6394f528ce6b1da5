import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export interface MediaSource {
  /** The cached file, else the server's URL while there is a connection, else null. */
  readonly uri: string | null;
  readonly isCached: boolean;
}

export function useMediaSource(fileKey: string | null): MediaSource {
  const { media, sync } = useServices();
  const isCached = useObservable(
    media.state,
    (state) => fileKey !== null && state.byteCountsByKey.has(fileKey),
  );
  const isReachable = useObservable(sync.isOnline, (isOnline) => fileKey !== null && isOnline);
  if (fileKey === null) return { uri: null, isCached };
  return { uri: media.getLocalUri(fileKey) ?? (isReachable ? media.getRemoteUrl(fileKey) : null), isCached };
}
