import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type RefObject } from "react";

/** Returns a list's ref. The list returns to its top whenever its search `text` or `filters` change. */
export function useScrollReset<T>(text: string, filters?: object): RefObject<FlashListRef<T> | null> {
  const listRef = useRef<FlashListRef<T>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [text, filters]);
  return listRef;
}
