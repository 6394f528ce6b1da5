import type { TextExport } from "../../device/adapters";
import { ApiError } from "../../protocol/ApiError";
import type { components } from "../../protocol/schema.generated";
import type { Services } from "../createServices";

const TIMEOUT_MS = 60_000;

export interface UserDataExport {
  readonly file: TextExport;
  /** True when a user is signed in but the server's part could not be fetched. */
  readonly isAccountMissing: boolean;
}

/** Collects what this device holds and, for a signed-in user, what the server holds. */
export async function exportUserData(services: Services): Promise<UserDataExport> {
  const { device, session, preferences, plans, favourites, supportTickets } = services;
  const isSignedIn = session.getSnapshot().user !== null;
  const [account] = await Promise.all([
    isSignedIn ? fetchAccount(services) : null,
    plans.load(),
    favourites.load(),
  ]);
  const data = {
    exportedAt: new Date(device.getTime()).toISOString(),
    account,
    device: {
      preferences: preferences.state.getSnapshot(),
      favourites: [...favourites.state.getSnapshot().recordsById.values()],
      plans: plans.listPlans(),
      unsentSupportTickets: supportTickets.listWrites().map(({ payload }) => payload),
    },
  };
  return {
    file: { format: "json", baseName: "Rigbook data", text: JSON.stringify(data, null, 2) },
    isAccountMissing: isSignedIn && account === null,
  };
}

async function fetchAccount({ api }: Services): Promise<components["schemas"]["AccountExport"] | null> {
  try {
    return await api.send((http) => http.GET("/account/export"), { timeoutMs: TIMEOUT_MS });
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}
