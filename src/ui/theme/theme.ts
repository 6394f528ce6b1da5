/** Solarized dark, with every text colour at 4.5:1 or more on `background` and `surface`. */
export const colours = {
  background: "#002b36",
  surface: "#073642",
  pressed: "#12434f",
  divider: "#12434f",
  inputBorder: "#6c848c",
  text: "#fdf6e3",
  textSecondary: "#93a1a1",
  accent: "#cb9b0a",
  link: "#52a8e6",
  error: "#ff7b72",
  success: "#9bb01a",
  backdrop: "rgba(0, 14, 18, 0.78)",
  transparent: "transparent",
} as const;

export const buttonColours = {
  accent: { fill: colours.accent, edge: "#5f4a00", label: "background" },
  primary: { fill: "#1d6caa", edge: "#15517f", label: "text" },
  utility: { fill: "#565aa0", edge: "#414579", label: "text" },
  neutral: { fill: "#586e75", edge: "#2c444c", label: "text" },
  destructive: { fill: "#c22b28", edge: "#8f1f1d", label: "text" },
} as const;
export type ButtonVariant = keyof typeof buttonColours;

/** The colours that text and icons may take; `background` is for use on `accent`. */
export type Tone = "text" | "textSecondary" | "accent" | "link" | "error" | "success" | "background";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radii = { button: 5, card: 8, dialog: 16, pill: 999 } as const;
export const fontSizes = { xs: 12, sm: 13, md: 15, lg: 17, xl: 25 } as const;
export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const sizes = {
  touchTarget: 48,
  chipHeight: 38,
  buttonHeight: 52,
  buttonEdge: 4,
  rowHeight: 56,
  headerHeight: 56,
  /** From this window width a list and its detail sit side by side. */
  wideLayoutWidth: 840,
  /** From this window width dialogs are centred and not attached to the bottom edge. */
  tabletWidth: 600,
  shortWindowHeight: 480,
  listPaneWidth: 400,
  readableWidth: 680,
  dialogWidth: 520,
  messageWidth: 340,
} as const;

export const fonts = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  mono: "JetBrainsMono_400Regular",
  monoBold: "JetBrainsMono_700Bold",
} as const;

/** The `figure` styles are monospaced, for addresses and measurements. */
export const textStyles = {
  title: { fontFamily: fonts.bold, fontSize: fontSizes.xl, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: fontSizes.lg, lineHeight: 23 },
  input: { fontFamily: fonts.regular, fontSize: fontSizes.lg },
  body: { fontFamily: fonts.regular, fontSize: fontSizes.md, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: fontSizes.md, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: fontSizes.sm, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: fontSizes.sm, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.xs,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  figureTitle: { fontFamily: fonts.monoBold, fontSize: fontSizes.xl, lineHeight: 33 },
  figureHeading: { fontFamily: fonts.monoBold, fontSize: fontSizes.lg, lineHeight: 23 },
  figure: { fontFamily: fonts.monoBold, fontSize: fontSizes.md, lineHeight: 21 },
  figureCaption: { fontFamily: fonts.mono, fontSize: fontSizes.sm, lineHeight: 18 },
} as const;
export type TextVariant = keyof typeof textStyles;
