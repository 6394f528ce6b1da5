/** The matrix of IEC 61966-2-1 from CIE XYZ to linear sRGB. */
const XYZ_TO_RGB = [
  [3.2406, -1.5372, -0.4986],
  [-0.9689, 1.8758, 0.0415],
  [0.0557, -0.204, 1.057],
] as const;

function encodeComponent(linear: number): string {
  const encoded = linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.round(encoded * 255)
    .toString(16)
    .padStart(2, "0");
}

/** Converts GDTF's "x,y,Y" to `#rrggbb` at full brightness: a swatch shows a filter's hue, not its transmission. */
export function convertCieToHex(text: string): string | undefined {
  const [x = Number.NaN, y = Number.NaN] = text.replace(/[{}]/g, "").split(",").map(Number);
  const components = XYZ_TO_RGB.map(([kx, ky, kz]) => Math.max(0, kx * x + ky * y + kz * (1 - x - y)));
  const peak = Math.max(...components);
  if (!(y > 0 && peak > 0)) return undefined;
  return `#${components.map((component) => encodeComponent(component / peak)).join("")}`;
}
