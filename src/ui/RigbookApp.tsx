import { loadAsync as loadFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createServices, type Services } from "../app/createServices";
import type { DeviceAdapters } from "../device/adapters";
import { AppFrame } from "./AppFrame";
import { FailureMessage } from "./components/feedback/FailureMessage";
import { ScreenErrorBoundary } from "./components/feedback/ScreenErrorBoundary";
import { FONT_ASSETS } from "./theme/fontAssets";
import { colours } from "./theme/theme";

type Launch =
  { readonly status: "loading" | "failed" } | { readonly status: "ready"; readonly services: Services };

interface RigbookAppProps {
  readonly device: DeviceAdapters;
  /** Called when there is something to show in place of the splash screen. */
  readonly onLaunched?: () => void;
}

const servicesByDevice = new WeakMap<DeviceAdapters, Promise<Services>>();

/**
 * Android mounts the app again in the same JavaScript runtime when it recreates the activity, as after a change
 * of font size. A second set of services would overwrite what the first one stores.
 */
function getServices(device: DeviceAdapters): Promise<Services> {
  const services = servicesByDevice.get(device) ?? createServices(device);
  servicesByDevice.set(device, services);
  services.catch(() => servicesByDevice.delete(device));
  return services;
}

export function RigbookApp({ device, onLaunched }: RigbookAppProps): ReactElement {
  const [launch, setLaunch] = useState<Launch>({ status: "loading" });
  const isLoading = launch.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    // The system font takes over when a bundled font fails to load.
    Promise.all([getServices(device), loadFonts(FONT_ASSETS).catch(() => undefined)])
      .then(([services]) => setLaunch({ status: "ready", services }))
      .catch(() => setLaunch({ status: "failed" }))
      .finally(onLaunched);
  }, [device, isLoading, onLaunched]);

  return (
    <SafeAreaProvider style={styles.root}>
      <StatusBar style="light" />
      <ScreenErrorBoundary>
        {launch.status === "ready" && <AppFrame services={launch.services} />}
      </ScreenErrorBoundary>
      {launch.status === "failed" && (
        <FailureMessage
          icon="database-alert-outline"
          title="Rigbook couldn't read its storage"
          message="Nothing has been changed or removed. Try again, or restart the device."
          onRetry={() => setLaunch({ status: "loading" })}
        />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ root: { backgroundColor: colours.background } });
