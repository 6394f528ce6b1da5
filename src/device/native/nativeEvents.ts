import NetInfo from "@react-native-community/netinfo";
import { AppState, BackHandler } from "react-native";
import type { Unsubscribe } from "../../domain/state/ObservableState";
import type { SystemEvents } from "../adapters";

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
  return () => subscription.remove();
}

export function createNativeEvents(): SystemEvents {
  // By default NetInfo polls a third party's host to test reachability. The app's own requests do that.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToNetwork(listener) {
      // NetInfo also reports changes of signal strength, which must not each start a sync.
      let lastNetwork: string | null = null;
      const unsubscribeFromChanges = NetInfo.addEventListener(
        ({ type, isConnected, isInternetReachable }) => {
          // On Android isInternetReachable turns true when the user gets past a captive portal.
          const network = `${type}/${isConnected}/${isInternetReachable === true}`;
          if (network === lastNetwork) return;
          lastNetwork = network;
          listener(isConnected !== false);
        },
      );
      // iOS sends no network events to an app in the background.
      const unsubscribeFromForeground = subscribeToForeground(() => void NetInfo.refresh());
      return () => {
        unsubscribeFromChanges();
        unsubscribeFromForeground();
      };
    },
    subscribeToForeground,
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
