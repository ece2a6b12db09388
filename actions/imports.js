import { deleteLastImport, readUndoLog, writeLastImport } from "../storage/lastImportTable";
import { writeChangeSet } from "../storage/recordChanges";
import { writeSettings } from "../storage/settingsTable";
import { applyChangeSet, createUndoLog, planUndo } from "../utils/import/changeSets";
import { createImportChangeSet, hasImportChanges, planImport } from "../utils/import/importPlan";
import { writeAchievements } from "./achievements";
import { setAppLockEnabled } from "./appLock";
import { runBestEffort } from "./failures";
import { writeOnboardingFlag } from "./onboarding";
import { setReminderEnabled } from "./reminderSchedule";
import { commitTransaction } from "./transaction";

/**
 * Merges importData into the stored data in one transaction. With a fileName, it can be undone.
 * Before onboarding is done, it also restores the settings and finishes onboarding.
 */
export async function applyImport(
  services,
  { conflictChoice = "local", fileName, importData, onProgress }
) {
  const isFreshInstall = await commitTransaction(services, async (connection, state) => {
    const plan = planImport(state, importData);
    const changes = await writeChanges(services, connection, state, {
      changeSet: createImportChangeSet(plan, conflictChoice),
      onProgress,
      settingChanges: {
        ...(state.settings.onboardingDone ? {} : selectRestoredSettings(importData.settings)),
        maxStreakLength: Math.max(state.settings.maxStreakLength, importData.maxStreakLength),
      },
    });

    if (fileName && hasImportChanges(plan, conflictChoice)) {
      changes.lastImport = { fileName, importedOn: state.today };
      await writeLastImport(connection, changes.lastImport, createUndoLog(state, changes));
    }

    return { changes, result: !state.settings.onboardingDone };
  });

  if (isFreshInstall) {
    await writeOnboardingFlag(services);
    await restoreGuardedSettings(services, importData.settings);
  }
}

/** Reverts the last import's records, badges and best streak, keeping later edits. */
export function undoLastImport(services) {
  return commitTransaction(services, async (connection, state) => {
    const undoLog = await readUndoLog(connection);

    if (!undoLog) {
      return { changes: {} };
    }

    const changes = await writeChanges(services, connection, state, {
      changeSet: planUndo(state, undoLog),
      settingChanges: { maxStreakLength: undoLog.maxStreakLength },
    });
    await deleteLastImport(connection);

    return { changes: { ...changes, lastImport: null } };
  });
}

/** Writes changeSet, settingChanges and the achievements that follow. Returns the store's changes. */
async function writeChanges(
  { clock },
  connection,
  state,
  { changeSet, onProgress, settingChanges }
) {
  await writeChangeSet(connection, changeSet, onProgress);

  const changes = {
    ...applyChangeSet(state, changeSet),
    settings: await writeSettings(connection, state.settings, settingChanges),
  };
  const achievements = await writeAchievements(connection, changes, {
    isBackdated: true,
    timestamp: clock.getTimestamp(),
    today: clock.getToday(),
  });

  return { ...changes, ...achievements.changes };
}

function selectRestoredSettings({ appLockEnabled, reminderEnabled, ...unguardedSettings }) {
  return { ...unguardedSettings, onboardingDone: true };
}

/** The reminder needs this phone's permission, and the lock its authentication. */
async function restoreGuardedSettings(services, { appLockEnabled, reminderEnabled }) {
  if (appLockEnabled) {
    await runBestEffort(services, "import-failed", () => setAppLockEnabled(services, true));
  }

  if (reminderEnabled) {
    await runBestEffort(services, "import-failed", () => setReminderEnabled(services, true));
  }
}
