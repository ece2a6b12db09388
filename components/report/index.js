export { default as PeriodChoice } from "./PeriodChoice";
export { default as ReportContents } from "./ReportContents";
