// Each weight is its own family. Setting fontWeight makes Android use the system font.
const MEDIUM = "Manrope_500Medium";
const SEMI_BOLD = "Manrope_600SemiBold";
const BOLD = "Manrope_700Bold";
const EXTRA_BOLD = "Manrope_800ExtraBold";

export const TYPOGRAPHY = {
  // iOS centers text only when lineHeight is at least the font's own, 1.366 em.
  display: { fontFamily: EXTRA_BOLD, fontSize: 56, letterSpacing: -2, lineHeight: 77 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 28, letterSpacing: -0.6, lineHeight: 34 },
  metric: { fontFamily: EXTRA_BOLD, fontSize: 26, letterSpacing: -0.6, lineHeight: 32 },
  sheetTitle: { fontFamily: EXTRA_BOLD, fontSize: 23, letterSpacing: -0.5, lineHeight: 30 },
  heading: { fontFamily: BOLD, fontSize: 17, lineHeight: 23 },
  bodyLarge: { fontFamily: MEDIUM, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: SEMI_BOLD, fontSize: 15, lineHeight: 22 },
  footnote: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: BOLD,
    fontSize: 12,
    letterSpacing: 0.8,
    lineHeight: 16,
    textTransform: "uppercase",
  },
};
