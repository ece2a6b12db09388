export { default as Chart } from "./Chart";
export { default as HighlightedPoint } from "./HighlightedPoint";
