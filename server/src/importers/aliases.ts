/** Each entry rewrites part of a model name to what crews say or type. */
const COLLOQUIAL_SPELLINGS: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/\bSource Four\b/i, "Source 4"],
  [/\bSource (Four|4)\b/i, "S4"],
  [/\bSource 4WRD\b/i, "Source Forward"],
  [/^.*\bB-?EYE\b/i, "Bee Eye"],
  [/\bSpiider\b/i, "Spider"],
  [/^VL ?(?=\d)/i, "Vari-Lite "],
  [/\bMAC ?2000\b/i, "MAC 2K"],
  [/\bAtomic 3000\b/i, "Atomic 3K"],
  [/\bMK[ .-]?II\b/i, "Mk2"],
  [/\bMK[ .-]?III\b/i, "Mk3"],
];

export function listColloquialNames(name: string): string[] {
  return COLLOQUIAL_SPELLINGS.filter(([pattern]) => pattern.test(name)).map(([pattern, replacement]) =>
    name.replace(pattern, replacement),
  );
}
