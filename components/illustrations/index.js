export { default as EmptyStateCard } from "./EmptyStateCard";
export { default as OutcomeIllustration, OUTCOME_ILLUSTRATION_HEIGHT } from "./OutcomeIllustration";
export { default as OutcomeShape, LEAF_PATH } from "./OutcomeShape";
export { default as SceneIllustration } from "./SceneIllustration";
