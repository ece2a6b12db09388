import { findByDate } from "../utils/datedRecords";
import { runBestEffort } from "./failures";
import { dismissReminders } from "./reminderSchedule";
import { updateSettings } from "./settings";

/**
 * Tells a replay from a new response. Android replays the response that launched the app when it
 * relaunches it from Recents. Logging a date removes its reminder from the tray, so a response to
 * a reminder that is older than the date's last edit is a replay too.
 */
export function isReplayedResponse({ store }, { date, deliveredAt, id }) {
  const { checkIns, settings } = store.getState();
  const checkIn = findByDate(checkIns, date);

  return (
    id === settings.lastReminderResponseId || (checkIn !== null && checkIn.updatedAt > deliveredAt)
  );
}

export async function markResponseHandled(services, response) {
  await runBestEffort(services, "reminder-sync-failed", () =>
    updateSettings(services, { lastReminderResponseId: response.id })
  );
  await dismissReminders(services, (date) => date === response.date);
}
