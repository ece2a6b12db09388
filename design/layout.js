export const LAYOUT = {
  /** From this system font scale up, side-by-side content is stacked. */
  largeFontScale: 1.3,
  maxContentWidth: 560,
  minTouchTarget: 44,
  /** Below this window width, the compact layout applies. */
  regularWidth: 375,
};
