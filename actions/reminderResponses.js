import { findByDate } from "../utils/datedRecords";
import { runBestEffort } from "./failures";
import { dismissReminders } from "./reminderSchedule";
import { updateSettings } from "./settings";

/**
 * Tells a replay from a new response. Android replays the response that launched the app when it
 * relaunches it from Recents. Logging a date and deleting all data each remove reminders from the
 * tray, so a response to a reminder from before either is a replay too.
 */
export function isReplayedResponse({ store }, { date, deliveredAt, id }) {
  const { checkIns, settings } = store.getState();
  const checkIn = findByDate(checkIns, date);
  const isEditedSince = checkIn !== null && checkIn.updatedAt > deliveredAt;
  // Deletion turns the reminder off and restarts firstLaunchDate.
  const isDeletedSince = !settings.reminderEnabled && date <= settings.firstLaunchDate;

  return id === settings.lastReminderResponseId || isEditedSince || isDeletedSince;
}

export async function markResponseHandled(services, response) {
  await runBestEffort(services, "reminder-sync-failed", () =>
    updateSettings(services, { lastReminderResponseId: response.id })
  );
  await dismissReminders(services, (date) => date === response.date);
}
