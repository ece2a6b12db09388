export { default as PeriodChoice } from "./PeriodChoice";
export { default as SummaryContents } from "./SummaryContents";
