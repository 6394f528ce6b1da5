/** The palette of the fixture illustrations. Every tone reads on both `background` and `surface`. */
export const illustrationColours = {
  highlight: "#b9c4c2",
  housing: "#93a1a1",
  bracket: "#6c848c",
  base: "#586e75",
  shade: "#3f565e",
  recess: "#00212b",
  white: "#fdf6e3",
  lamp: "#f3d77b",
  lampShade: "#cb9b0a",
  amber: "#f5a742",
  red: "#ff7b72",
  green: "#a9c41f",
  blue: "#52a8e6",
  violet: "#a9a6f0",
  ice: "#c4e6fa",
} as const;

export type IllustrationColour = keyof typeof illustrationColours;
