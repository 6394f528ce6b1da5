import { useIsFocused } from "@react-navigation/native";
import type { Observable, Unsubscribe } from "../../domain/state/ObservableState";
import { useObservable } from "./useObservable";

function skipSubscription(): Unsubscribe {
  return () => undefined;
}

/** Like `useObservable`, but a hidden screen does not render again until it is focused. */
export function useFocusedObservable<T>(observable: Observable<T>): T {
  const subscribe = useIsFocused() ? observable.subscribe : skipSubscription;
  return useObservable({ subscribe, getSnapshot: observable.getSnapshot });
}
