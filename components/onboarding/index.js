export { default as IntroPager } from "./IntroPager";
export { default as WeightUnitChoice } from "./WeightUnitChoice";
