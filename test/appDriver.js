// Performs the steps of test/referenceModel.js on the real actions, database and watchers.

import { clearCheckIn, saveCheckIn, saveNote, setTagSelected } from "../actions/checkIns";
import { deleteAllData } from "../actions/dataDeletion";
import { watchDeviceState } from "../actions/deviceState";
import { shareBackup } from "../actions/exports";
import { finishOnboarding } from "../actions/onboarding";
import { setReminderEnabled, watchReminders } from "../actions/reminderSchedule";
import { updateSettings } from "../actions/settings";
import { createBackupText, restoreBackup } from "./backups";
import { createSeededDevice, flushPromises, launchOnDevice } from "./services";

const MINUTE_MS = 60 * 1000;

const OPERATIONS = {
  changeTimeZone({ device }, { timeZone }) {
    device.clock.setTimeZone(timeZone);
    device.appLifecycle.emit("active");
  },

  clear: ({ services }, step) => clearCheckIn(services, step).catch(ignoreEditWindowError),

  async deleteData({ services }) {
    await deleteAllData(services);
    await finishOnboarding(services);
  },

  async exportBackup(app) {
    await shareBackup(app.services);
    app.backupText = app.device.sharing.files.at(-1).text;
  },

  async passMidnight({ device }, { nowMs }) {
    device.clock.setNow(new Date(nowMs - MINUTE_MS).toISOString());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  },

  async restart(app, { nowMs }) {
    stopApp(app);
    app.device.clock.setNow(new Date(nowMs).toISOString());
    Object.assign(app, await launchWithWatchers(app.device));
  },

  restore: ({ backupText, services }, { conflictChoice }) =>
    restoreBackup(services, backupText, { conflictChoice }),
  setNote: ({ services }, step) => saveNote(services, step),
  setOutcome: ({ services }, step) => saveCheckIn(services, step).catch(ignoreEditWindowError),
  setReminderEnabled: ({ services }, { isEnabled }) => setReminderEnabled(services, isEnabled),
  setReminderTime: ({ services }, { time }) => updateSettings(services, { reminderTime: time }),
  setTag: ({ services }, step) => setTagSelected(services, step).catch(ignoreEditWindowError),
};

/** Launches an app without records, with the reminder on. */
export async function startApp({ now, timeZone }) {
  const device = await createSeededDevice({ now, settings: { reminderEnabled: true }, timeZone });

  return { backupText: createBackupText(), device, ...(await launchWithWatchers(device)) };
}

/** step also has the date that it edits, and nowMs: the instant at which it ends. */
export async function applyAppStep(app, step) {
  await OPERATIONS[step.type](app, step);
  await flushPromises();
}

export function stopApp({ stopFunctions }) {
  stopFunctions.forEach((stopWatching) => stopWatching());
}

async function launchWithWatchers(device) {
  const services = await launchOnDevice(device);

  return { services, stopFunctions: [watchDeviceState(services), watchReminders(services)] };
}

// The comparison with the model shows whether the refusal was correct.
function ignoreEditWindowError(error) {
  if (!(error instanceof RangeError)) {
    throw error;
  }
}
