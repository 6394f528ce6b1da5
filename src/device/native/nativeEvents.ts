import NetInfo from "@react-native-community/netinfo";
import { AppState, BackHandler } from "react-native";
import type { SystemEvents } from "../adapters";

export function createNativeEvents(): SystemEvents {
  // By default NetInfo polls a third party's host to test reachability. The app's own requests do that.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribeToNetwork(listener) {
      // NetInfo also reports changes of signal strength, which must not each start a sync.
      let lastNetwork: string | null = null;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        const network = `${type}/${isConnected}`;
        if (network === lastNetwork) return;
        lastNetwork = network;
        listener(isConnected !== false);
      });
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener("change", (state) => state === "active" && listener());
      return () => subscription.remove();
    },
    subscribeToBackButton(listener) {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
