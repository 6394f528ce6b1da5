import type { DipLayout } from "../../domain/dip/dipLayout";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

export function useDipLayout(): DipLayout {
  return useObservable(useServices().dipSettings.state, ({ layout }) => layout);
}
