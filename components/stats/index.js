export { default as GoodRatesCard } from "./GoodRatesCard";
export { default as MonthlyChart } from "./MonthlyChart";
export { default as StatsEmptyState } from "./StatsEmptyState";
export { default as StreaksCard } from "./StreaksCard";
export { default as TotalsCard } from "./TotalsCard";
export { default as WeekdayChart } from "./WeekdayChart";
