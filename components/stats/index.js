export { default as GoodRatesCard } from "./GoodRatesCard";
export { default as PatternsSection } from "./PatternsSection";
export { default as StatsEmptyState } from "./StatsEmptyState";
export { default as StreaksCard } from "./StreaksCard";
export { default as TotalsCard } from "./TotalsCard";
