export { default as WeekSummary } from "./WeekSummary";
