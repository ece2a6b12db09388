export { default as EmptyStateCard } from "./EmptyStateCard";
export {
  HEIGHT as OUTCOME_ILLUSTRATION_HEIGHT,
  default as OutcomeIllustration,
} from "./OutcomeIllustration";
export { default as OutcomeShape, LEAF_PATH } from "./OutcomeShape";
export { default as SceneIllustration } from "./SceneIllustration";
