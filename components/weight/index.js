export { default as WeightEmptyState } from "./WeightEmptyState";
export { default as WeightEntryRow } from "./WeightEntryRow";
export { default as WeightForm } from "./WeightForm";
export { default as WeightSummaryCard } from "./WeightSummaryCard";
