export { BADGE_COLORS, OUTCOME_COLORS, PALETTES } from "./colors";
export { FONT_ASSETS } from "./fonts";
export { LAYOUT } from "./layout";
export { MOTION } from "./motion";
export { RADIUS } from "./radius";
export { SPACING } from "./spacing";
export { TYPOGRAPHY } from "./typography";
