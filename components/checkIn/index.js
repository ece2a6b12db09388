export { default as CheckInCard } from "./CheckInCard";
export { default as CheckInDetails } from "./CheckInDetails";
export { default as DayButton } from "./DayButton";
export { default as NoteField } from "./NoteField";
export { default as OutcomeButtons } from "./OutcomeButtons";
export { default as OutcomeMarker } from "./OutcomeMarker";
export { default as RecentCheckInsRow } from "./RecentCheckInsRow";
