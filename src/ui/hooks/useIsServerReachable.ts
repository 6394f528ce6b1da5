import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

const HEALTH_TIMEOUT_MS = 5_000;

/**
 * False without a network, and once a health request has failed. The request is made on focus and on
 * reconnect, because a device with no account and no downloads makes no other.
 */
export function useIsServerReachable(): boolean {
  const { api, sync } = useServices();
  const isOnline = useObservable(sync.isOnline);
  const [hasFailed, setHasFailed] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined;
      const controller = new AbortController();
      const { signal } = controller;
      api
        .send((http) => http.GET("/health"), { signal, timeoutMs: HEALTH_TIMEOUT_MS })
        .then(
          () => setHasFailed(false),
          () => signal.aborted || setHasFailed(true),
        );
      return () => controller.abort();
    }, [api, isOnline]),
  );
  return isOnline && !hasFailed;
}
