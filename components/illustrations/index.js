export {
export { default as EmptyStateCard } from "./EmptyStateCard";
} from "./OutcomeIllustration";
export { default as OutcomeShape, LEAF_PATH } from "./OutcomeShape";
export { default as SceneIllustration } from "./SceneIllustration";
