import { findByDate } from "../utils/datedRecords";
import { runBestEffort } from "./failures";
import { dismissReminders } from "./reminderSchedule";
import { updateSettings } from "./settings";

/**
 * Tells a replay from a new response. Android replays the response that launched the app when it
 * relaunches it from Recents. Logging a date or deleting all data removes reminders from the tray,
 * so a response to a reminder that was delivered before either is a replay too.
 */
export function isReplayedResponse({ clock, store }, { date, deliveredAt, id }) {
  const { checkIns, lastDeletion, settings } = store.getState();
  const checkIn = findByDate(checkIns, date);
  const isEditedSince = checkIn !== null && checkIn.updatedAt > deliveredAt;
  // A deletedAt in the future comes from an earlier clock setting, and would block every response.
  const isDeletedSince =
    lastDeletion !== null &&
    lastDeletion.deletedAt > deliveredAt &&
    lastDeletion.deletedAt <= clock.getTimestamp();

  return id === settings.lastReminderResponseId || isEditedSince || isDeletedSince;
}

export async function markResponseHandled(services, response) {
  await runBestEffort(services, "reminder-sync-failed", () =>
    updateSettings(services, { lastReminderResponseId: response.id })
  );
  await dismissReminders(services, (date) => date === response.date);
}
