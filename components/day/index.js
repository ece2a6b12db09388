export { default as EditableDay } from "./EditableDay";
export { default as ReadOnlyDay } from "./ReadOnlyDay";
