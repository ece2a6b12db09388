export { default as HabitChoice } from "./HabitChoice";
export { default as ImportErrorScreen } from "./ImportErrorScreen";
export { default as MappingForm } from "./MappingForm";
export { default as ReadingScreen } from "./ReadingScreen";
export { default as RestoreSummary } from "./RestoreSummary";
