export { default as BadgeCelebration } from "./BadgeCelebration";
export { default as BadgeDetail } from "./BadgeDetail";
export { default as BadgeGrid } from "./BadgeGrid";
export { default as BadgeIcon } from "./BadgeIcon";
export { default as BadgeProgress } from "./BadgeProgress";
