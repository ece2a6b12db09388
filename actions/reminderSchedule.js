import { Mutex } from "async-mutex";
import { shallow } from "zustand/vanilla/shallow";
import { REMINDER_ID } from "../constants/reminderId";
import { writeSettings } from "../storage/settingsTable";
import { findByDate } from "../utils/datedRecords";
import { findFirstUnloggedDate } from "../utils/reminderDates";
import { runBestEffort } from "./failures";
import { updateSettings } from "./settings";
import { commitTransaction } from "./transaction";

// Enabling awaits the permission request, so a later call to disable would otherwise commit first.
const toggleMutex = new Mutex();

/** Turning the reminder on requests permission. Without it, reminderBlocked is set instead. */
export function setReminderEnabled(services, isEnabled) {
  const { requestPermission } = services.reminderScheduler;

  return toggleMutex.runExclusive(async () => {
    const isBlocked =
      isEnabled && !(await runBestEffort(services, "reminder-sync-failed", requestPermission));

    await updateSettings(services, {
      reminderBlocked: isBlocked,
      reminderEnabled: isEnabled && !isBlocked,
    });
  });
}

/**
 * Keeps scheduled and delivered reminders consistent with the store, whichever action changed it,
 * and repairs the schedule on return to the foreground. Returns a function that stops it.
 */
export function watchReminders(services) {
  const { appLifecycle, store } = services;
  const mutex = new Mutex();
  // The stored notificationId is missing when its write failed or all data was deleted.
  const lastSchedule = { id: null };

  function requestSync() {
    if (store.getState().loadStatus === "ready") {
      runBestEffort(services, "reminder-sync-failed", () =>
        mutex.runExclusive(() => syncSchedule(services, lastSchedule))
      );
    }
  }

  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (!shallow(selectScheduleInputs(state), selectScheduleInputs(previousState))) {
      requestSync();
    }

    if (state.checkIns !== previousState.checkIns) {
      dismissReminders(services, (date) => findByDate(state.checkIns, date) !== null);
    }
  });
  const unsubscribeFromLifecycle = appLifecycle.subscribe((appState) => {
    if (appState === "active") {
      requestSync();
    }
  });
  requestSync();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}

/** Removes from the tray the reminders whose date satisfies predicate. */
export function dismissReminders(services, predicate) {
  return runBestEffort(services, "reminder-sync-failed", () =>
    services.reminderTray.dismiss(predicate)
  );
}

function selectScheduleInputs({ checkIns, loadStatus, settings, today }) {
  const isEnabled = settings.reminderEnabled && settings.onboardingDone;

  return {
    isEnabled,
    loadStatus,
    startDate: isEnabled ? findFirstUnloggedDate(checkIns, today) : null,
    time: settings.reminderTime,
  };
}

async function syncSchedule(services, lastSchedule) {
  const { reminderScheduler, store } = services;
  const inputs = selectScheduleInputs(store.getState());
  const { isEnabled, startDate, time } = inputs;
  const previousId = lastSchedule.id ?? store.getState().settings.notificationId;

  // A reminder outlives its stored id when a deletion is interrupted or the database is replaced.
  await reminderScheduler.cancel(previousId ?? REMINDER_ID);

  const notificationId = isEnabled ? await tryScheduleReminder(services, time, startDate) : null;
  lastSchedule.id = notificationId;

  if (isEnabled && notificationId === null) {
    await saveSyncResult(services, inputs, {
      notificationId,
      reminderBlocked: true,
      reminderEnabled: false,
    });
  } else if (notificationId !== store.getState().settings.notificationId) {
    await saveSyncResult(services, inputs, { notificationId });
  }
}

/** Writes nothing when inputs changed during the sync, as after a deletion: another sync follows. */
function saveSyncResult(services, inputs, changes) {
  return commitTransaction(services, async (connection, state) => {
    if (!shallow(inputs, selectScheduleInputs(state))) {
      return { changes: {} };
    }

    return { changes: { settings: await writeSettings(connection, state.settings, changes) } };
  });
}

/** Resolves to the reminder's id, or to null without permission or after a failure. */
async function tryScheduleReminder(services, time, startDate) {
  const { reminderScheduler } = services;
  const id = await runBestEffort(services, "reminder-sync-failed", async () =>
    (await reminderScheduler.hasPermission()) ? reminderScheduler.schedule(time, startDate) : null
  );

  return id ?? null;
}
