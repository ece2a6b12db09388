export const LAYOUT = {
  /** The narrowest window in which content fits side by side at a font scale of 1. */
  compactWidth: 320,
  /** From this system font scale up, side-by-side content is stacked. */
  largeFontScale: 1.3,
  maxContentWidth: 560,
  /** The font scale at which the largest digits stop growing. */
  maxDisplayFontScale: 1.3,
  minTouchTarget: 44,
  /** Below this window width, the compact layout applies. */
  regularWidth: 375,
};
