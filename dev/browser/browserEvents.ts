import type { SystemEvents } from "../../src/device/adapters";

const backButtonListeners: (() => void)[] = [];

// The Escape key stands in for Android's back button.
addEventListener("keyup", ({ key }) => key === "Escape" && backButtonListeners.at(-1)?.(), { capture: true });

function subscribeToEvents(types: readonly string[], listener: () => void): () => void {
  const controller = new AbortController();
  for (const type of types) addEventListener(type, listener, { signal: controller.signal });
  return () => controller.abort();
}

export const browserEvents: SystemEvents = {
  subscribeToNetwork(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(["online", "offline"], () => listener(navigator.onLine));
  },
  subscribeToForeground: (listener) =>
    subscribeToEvents(["visibilitychange"], () => !document.hidden && listener()),
  subscribeToBackButton(listener) {
    backButtonListeners.push(listener);
    return () => void backButtonListeners.splice(backButtonListeners.indexOf(listener), 1);
  },
};
