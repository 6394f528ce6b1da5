import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { Haptics, ScreenWakeLock } from "../adapters";

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** These calls reject on a device without the hardware, or while Android has no activity. */
function ignoreFailure(call: Promise<void>): void {
  call.catch(() => undefined);
}

export const nativeHaptics: Haptics = { play: (effect) => ignoreFailure(HAPTIC_EFFECTS[effect]()) };

export const nativeWakeLock: ScreenWakeLock = {
  acquire() {
    const tag = randomUUID();
    ignoreFailure(activateKeepAwakeAsync(tag));
    return () => ignoreFailure(deactivateKeepAwake(tag));
  },
};
