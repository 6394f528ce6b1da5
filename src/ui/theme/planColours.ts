import { colours } from "./theme";

/** None is close to `colours.error`, which marks overlaps. */
const ROW_COLOURS = [colours.link, colours.success, "#a3a8f0", "#2fb7ac", "#d9b75a", "#b4c4c7"] as const;

/** Returns the colour that identifies a plan row in its card and in the universe maps. */
export function getRowColour(rowIndex: number): string {
  return ROW_COLOURS[rowIndex % ROW_COLOURS.length] ?? colours.link;
}
