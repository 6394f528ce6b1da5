import type { User } from "../../domain/account/user";
import { useObservable } from "./useObservable";
import { useServices } from "./useServices";

/** The signed-in user, or null without an account. */
export function useUser(): User | null {
  return useObservable(useServices().session, ({ user }) => user);
}
