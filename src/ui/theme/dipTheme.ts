import { buttonColours, colours, fonts } from "./theme";

export const dipColours = {
  housing: buttonColours.destructive.fill,
  housingEdge: buttonColours.destructive.edge,
  inactiveHousing: buttonColours.neutral.fill,
  inactiveHousingEdge: buttonColours.neutral.edge,
  slot: "rgba(0, 0, 0, 0.6)",
  lever: colours.text,
  leverEdge: "#cfc8b4",
} as const;

export const dipSizes = {
  slotHeight: 128,
  compactSlotHeight: 84,
  tabletSlotHeight: 136,
  leverInset: 3,
} as const;

/** An address that is read at arm's length. */
export const displayFigureStyle = { fontFamily: fonts.monoBold, fontSize: 60, lineHeight: 76 } as const;
export const largeFigureStyle = { fontFamily: fonts.monoBold, fontSize: 40, lineHeight: 50 } as const;
