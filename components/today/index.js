export { default as BreatheButton } from "./BreatheButton";
export { default as NextBadgeCard } from "./NextBadgeCard";
export { default as OutcomeMessage } from "./OutcomeMessage";
export { default as ReflectionCard } from "./ReflectionCard";
export { default as SummaryCard } from "./SummaryCard";
export { default as TodayPrompt } from "./TodayPrompt";
