const A4 = { height: 842, name: "A4", width: 595 };
const LETTER = { height: 792, name: "US Letter", width: 612 };
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

/**
 * In CSS pixels. Chromium prints one as 0.75 points and WebKit as 0.8, so a page of this size fits
 * both papers on both platforms. The top margin is padding, because iOS and Android take page
 * margins from different settings.
 */
export const PAGE_LAYOUT = {
  contentHeight: 910,
  contentWidth: 660,
  fontSize: 11,
  lineHeight: 15,
  noteSpacing: 9,
  noteWidth: 490,
  notesHeaderHeight: 110,
  topMargin: 48,
  weightHeight: 230,
};

/** Returns { height, name, width }, in points. */
export function getPaperSize(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
