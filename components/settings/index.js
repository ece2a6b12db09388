export { default as AppearanceRow } from "./AppearanceRow";
export { default as BackupDirectorySettings } from "./BackupDirectorySettings";
export { default as BackupFailureMessage } from "./BackupFailureMessage";
export { default as DataSettings } from "./DataSettings";
export { default as ReminderSettings } from "./ReminderSettings";
export { default as SupportRegion } from "./SupportRegion";
export { default as WeightSettings } from "./WeightSettings";
