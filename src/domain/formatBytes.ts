const BYTES_PER_KILOBYTE = 1000;

/** Formats `byteCount` in decimal units, as iOS and Android report storage: "320 kB", "3.4 MB". */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} kB`;
  const megabytes = kilobytes / 1000;
  if (megabytes < 100) return `${megabytes.toFixed(1)} MB`;
  if (megabytes < 999.5) return `${Math.round(megabytes)} MB`;
  return `${(megabytes / 1000).toFixed(1)} GB`;
}
