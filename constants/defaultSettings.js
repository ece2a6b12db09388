/** Settings that belong to the person. They are the `settings` of an export. */
export const PORTABLE_SETTINGS = {
  appearance: "system",
  appLockEnabled: false,
  diagnosticsEnabled: true,
  exportPromptDismissedOn: null,
  exportPromptShownOn: null,
  firstLaunchDate: null,
  lastExportStartedOn: null,
  movePromptDismissedOn: null,
  onboardingDone: false,
  reminderEnabled: false,
  reminderTime: "20:00",
  showStreaks: true,
  weekPromptDismissedOn: null,
  weekPromptShownOn: null,
  weightEnabled: false,
  weightUnit: "kg",
  yesterdayPromptDismissedOn: null,
  yesterdayPromptShownOn: null,
};

/** Settings that only have a meaning on the phone that stored them. */
const DEVICE_SETTINGS = {
  backupDirectoryUri: null,
  backupFailure: null,
  installationId: null,
  lastBackupOn: null,
  lastReminderResponseId: null,
  notificationId: null,
  reminderBlocked: false,
};

/** One column of the settings table per key. */
export const DEFAULT_SETTINGS = { ...PORTABLE_SETTINGS, ...DEVICE_SETTINGS, maxStreakLength: 0 };
