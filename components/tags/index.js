export { default as TagList } from "./TagList";
export { default as TagPicker } from "./TagPicker";
export { default as TopTagsCard } from "./TopTagsCard";
