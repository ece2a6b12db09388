// One call of every action that writes to the database, for __tests__/actions/sqlFailures.test.js.
// A case is { action, input, options, prepare }. options are those of createTestServices, and
// prepare(services) runs before any statement fails.

import { syncAchievements } from "../actions/achievements";
import { setAppLockEnabled } from "../actions/appLock";
import {
  chooseBackupDirectory,
  removeBackupDirectory,
  tryWriteDailyBackup,
  writeDailyBackup,
} from "../actions/backups";
import {
  clearCheckIn,
  moveCheckInToPreviousDate,
  reinsertCheckIn,
  saveCheckIn,
  saveNote,
  setTagSelected,
} from "../actions/checkIns";
import { deleteAllData, deletePendingFiles } from "../actions/dataDeletion";
import { refreshLocalTime, watchDeviceState } from "../actions/deviceState";
import { shareBackup } from "../actions/exports";
import { applyImport, undoLastImport } from "../actions/imports";
import { finishOnboarding } from "../actions/onboarding";
import { markResponseHandled } from "../actions/reminderResponses";
import { setReminderEnabled, watchReminders } from "../actions/reminderSchedule";
import { setDiagnosticsEnabled, updateSettings } from "../actions/settings";
import { saveTag } from "../actions/tags";
import { deleteWeightEntry, saveWeightEntry } from "../actions/weightEntries";
import { parseBackupFile } from "../utils/import/backupFile";
import { createCheckIn, createCheckIns, createTag, createWeightEntry } from "./builders";
import { readFixture } from "./readFixture";

const TODAY = "2027-01-21";
const WEIGHT_ENTRY = createWeightEntry({ date: TODAY });
const IMPORT_INPUT = {
  conflictChoice: "imported",
  fileName: "backup.json",
  importData: parseBackupFile(readFixture("export-version-1.json")),
};

/** A good 2027-01-20 earns a badge and a best streak, so its transaction writes three tables. */
export const DEFAULT_OPTIONS = {
  checkIns: createCheckIns({ "2027-01-18": "good", "2027-01-19": "good", [TODAY]: "good" }),
  settings: { backupDirectoryUri: "content://tree/Old" },
  weightEntries: [WEIGHT_ENTRY],
};

/** Actions that reject when their transaction fails, so that the caller shows the toast. */
export const SAVE_CASES = [
  { action: applyImport, input: IMPORT_INPUT },
  { action: applyImport, input: IMPORT_INPUT, options: { isFreshInstall: true } },
  { action: chooseBackupDirectory },
  { action: clearCheckIn, input: { date: TODAY } },
  { action: deleteAllData },
  { action: deleteWeightEntry, input: WEIGHT_ENTRY },
  { action: finishOnboarding, options: { isFreshInstall: true } },
  { action: moveCheckInToPreviousDate, input: { date: TODAY } },
  { action: reinsertCheckIn, input: createCheckIn({ date: "2027-01-20" }) },
  { action: removeBackupDirectory },
  { action: saveCheckIn, input: { date: "2027-01-20", outcome: "good" } },
  { action: saveNote, input: { date: TODAY, note: "A slow lunch" } },
  { action: saveTag, input: { ...createTag({ name: "Deadline" }), date: TODAY } },
  { action: saveWeightEntry, input: { ...WEIGHT_ENTRY, valueKg: 71 } },
  { action: setAppLockEnabled, input: true },
  { action: setDiagnosticsEnabled, input: false },
  { action: setReminderEnabled, input: true },
  { action: setTagSelected, input: { date: TODAY, isSelected: true, tagId: "tired" } },
  { action: undoLastImport, prepare: (services) => applyImport(services, IMPORT_INPUT) },
  { action: updateSettings, input: { appearance: "dark" } },
  { action: writeDailyBackup },
  {
    ...createNextDateCase(syncAchievements),
    prepare: ({ store }) => store.setState({ today: "2027-01-22" }),
  },
];

/** Actions whose write the user did not ask for. They record a failure and do not reject. */
export const BEST_EFFORT_CASES = [
  { action: deletePendingFiles, prepare: deleteDataExceptSharedFiles },
  { action: markResponseHandled, input: { date: TODAY, id: "response-1" } },
  { action: shareBackup },
  { action: tryWriteDailyBackup },
  { action: watchReminders, options: { settings: { reminderEnabled: true } } },
  createNextDateCase(refreshLocalTime),
  createNextDateCase(watchDeviceState),
];

/** A check-in that was ahead of today earns Comeback when its date arrives. */
function createNextDateCase(action) {
  return {
    action,
    options: { checkIns: createCheckIns({ [TODAY]: "challenging", "2027-01-22": "good" }) },
    prepare: ({ clock }) => clock.setNow("2027-01-22T00:00Z"),
  };
}

function deleteDataExceptSharedFiles(services) {
  services.sharing.deleteSharedFiles.mockRejectedValueOnce(new Error("file is busy"));

  return deleteAllData(services);
}
