import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent for `DOUBLE_TAP_INTERVAL_MS` after mounting, so that the second tap of a double tap does
 * not reach a control that the first one revealed. Render it last; change its `key` to cover the parent again.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
