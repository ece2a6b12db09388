import { findMaxItem } from "../../utils/collections";

export const PLOT_HEIGHT = 128;

/** Room above and below the y domain, for a dot at either limit. */
export const PLOT_PADDING = 10;

/** Maps value to 0 at the minimum of domain and 1 at its maximum. */
export function normalizeValue(value, [min, max]) {
  return (value - min) / (max - min);
}

/** Returns the datum nearest to fraction, 0 to 1, of xDomain. */
export function findNearestDatum(data, xDomain, fraction) {
  return findMaxItem(data, ({ x }) => -Math.abs(normalizeValue(x, xDomain) - fraction));
}
