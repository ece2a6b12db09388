export { default as MonthView } from "./MonthView";
export { default as NoteListItem } from "./NoteListItem";
export { default as NotesHeader } from "./NotesHeader";
export { default as YearView } from "./YearView";
