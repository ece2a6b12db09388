export { default as MonthView } from "./MonthView";
