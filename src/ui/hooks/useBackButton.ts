import { useEffect, useEffectEvent } from "react";
import { useServices } from "./useServices";

/** Takes over Android's back button while mounted. The most recently mounted caller wins. */
export function useBackButton(onPress: () => void): void {
  const { events } = useServices().device;
  const handlePress = useEffectEvent(onPress);
  useEffect(() => events.subscribeToBackButton(() => handlePress()), [events]);
}
