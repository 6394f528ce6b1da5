import type { Observable } from "../../src/domain/state/ObservableState";

/** Resolves to the first snapshot of `observable` that satisfies `isExpected`. */
export function waitUntil<T>(observable: Observable<T>, isExpected: (snapshot: T) => boolean) {
  return new Promise<T>((resolve) => {
    const unsubscribe = observable.subscribe(checkSnapshot);
    function checkSnapshot() {
      if (!isExpected(observable.getSnapshot())) return;
      unsubscribe();
      resolve(observable.getSnapshot());
    }
    checkSnapshot();
  });
}
