/** Rounds to at most `maxDecimalCount` decimals and groups thousands: 1225.04 gives "1,225". */
export function formatNumber(value: number, maxDecimalCount: number = 0): string {
  const [integerPart = "", fractionPart] = String(Number(value.toFixed(maxDecimalCount))).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  return fractionPart ? `${groupedPart}.${fractionPart}` : groupedPart;
}

/** "1 fixture", "1,750 fixtures". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatBytes(byteCount: number): string {
  if (byteCount >= 1e9) return `${formatNumber(byteCount / 1e9, 1)} GB`;
  if (byteCount >= 1e6) return `${formatNumber(byteCount / 1e6, 1)} MB`;
  return `${formatNumber(Math.ceil(byteCount / 1e3))} kB`;
}
