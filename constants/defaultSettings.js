export const DEFAULT_SETTINGS = {
  appearance: "system",
  diagnosticsEnabled: true,
  firstLaunchDate: null,
  maxStreakLength: 0,
  notificationId: null,
  onboardingDone: false,
  reminderEnabled: false,
  reminderTime: "20:00",
  weightEnabled: false,
  weightUnit: "kg",
  yesterdayPromptDismissedOn: null,
};
