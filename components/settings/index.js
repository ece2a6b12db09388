export { default as AppearanceRow } from "./AppearanceRow";
export { default as ReminderSettings } from "./ReminderSettings";
export { default as SupportRegion } from "./SupportRegion";
export { default as WeightSettings } from "./WeightSettings";
