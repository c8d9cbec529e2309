export const FONT_FAMILIES = {
  regular: "SourceSerif4_400Regular",
  italic: "SourceSerif4_400Regular_Italic",
  semibold: "SourceSerif4_600SemiBold",
} as const;
export type FontName = keyof typeof FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.semibold, fontSize: 44, lineHeight: 54 },
  largeTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  subhead: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17 },
  /** The locale files write these in capitals. */
  label: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 17, letterSpacing: 1 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest font scale of text that has a fixed width, such as a tab or a chart label. */
export const COMPACT_FONT_SCALE = 1.15;
/** The largest font scale of text that shares a row with a control or stays on screen. */
export const LARGE_TEXT_FONT_SCALE = 1.35;

/** Text that is already large grows less than the system asks. Other variants have no limit. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: COMPACT_FONT_SCALE,
  largeTitle: LARGE_TEXT_FONT_SCALE,
  title: LARGE_TEXT_FONT_SCALE,
  heading: 1.6,
};
