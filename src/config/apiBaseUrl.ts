/** Validates the EXPO_PUBLIC_API_URL build setting and returns it without a trailing slash. */
export function parseApiBaseUrl(setting: string | undefined, isDevelopment: boolean): string {
  const pattern = isDevelopment ? /^https?:\/\/[^/\s]/ : /^https:\/\/[^/\s]/;
  if (setting === undefined || !pattern.test(setting)) {
    const scheme = isDevelopment ? "an http or https" : "an https";
    throw new Error(`EXPO_PUBLIC_API_URL must be ${scheme} URL, received ${JSON.stringify(setting)}`);
  }
  return setting.replace(/\/+$/, "");
}
