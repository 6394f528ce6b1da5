import type { ReactElement, ReactNode } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Wraps content whose parent has applied the safe-area insets, so that they are not applied twice. */
export function InsetBoundary({ children }: { readonly children: ReactNode }): ReactElement {
  return <SafeAreaInsetsContext value={NO_INSETS}>{children}</SafeAreaInsetsContext>;
}
