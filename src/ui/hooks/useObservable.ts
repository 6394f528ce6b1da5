import { useSyncExternalStore } from "react";
import type { Observable } from "../../domain/state/ObservableState";

/**
 * Returns the observable's snapshot, or the part that `select` picks, and renders again when it changes.
 * `select` must return a primitive or an existing object, never a new one.
 */
export function useObservable<T>(observable: Observable<T>): T;
export function useObservable<T, Part>(observable: Observable<T>, select: (snapshot: T) => Part): Part;
export function useObservable<T>(observable: Observable<T>, select?: (snapshot: T) => unknown): unknown {
  return useSyncExternalStore(observable.subscribe, () =>
    select ? select(observable.getSnapshot()) : observable.getSnapshot(),
  );
}
