import { setTimeout as sleep } from "node:timers/promises";
import { ApiClient } from "../../src/protocol/ApiClient";
import { listInboxMessages } from "../stack/inbox";

const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = 300;

export interface StackUrls {
  readonly apiUrl: string;
  readonly inboxUrl: string;
}

/** Runs `requestCode` and resolves to the sign-in code that it causes to be mailed to `email`. */
export async function receiveCode(
  { inboxUrl }: Pick<StackUrls, "inboxUrl">,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const earlierIds = new Set((await listInboxMessages(inboxUrl, email)).map(({ id }) => id));
  await requestCode();
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const code = (await listInboxMessages(inboxUrl, email))
      .filter(({ id }) => !earlierIds.has(id))
      .map(({ subject }) => /^(\d{6}) is your/.exec(subject)?.[1])
      .find(Boolean);
    if (code) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No sign-in code for ${email} reached the inbox at ${inboxUrl}`);
}

/** Signs in as the app does, with a code from the development inbox. The first sign-in creates the account. */
export async function signInThroughApi(stack: StackUrls, email: string): Promise<ApiClient> {
  const api = new ApiClient({
    apiBaseUrl: stack.apiUrl,
    fetch: (request) => fetch(request),
    getTime: Date.now,
  });
  const code = await receiveCode(stack, email, () =>
    api.send((http) => http.POST("/auth/code", { body: { email } })),
  );
  const { token } = await api.send((http) => http.POST("/auth/signin", { body: { email, code } }));
  api.setAuthenticator({ getToken: () => token, handleRejectedToken: () => undefined });
  return api;
}
