import { addPendingDeletions, removePendingDeletions } from "../storage/pendingDeletionsTable";
import { createEmptyUserData, deleteAllRows } from "../storage/userData";
import { runBestEffort } from "./failures";
import { writeOnboardingFlag } from "./onboarding";
import { dismissReminders } from "./reminderSchedule";
import { updateSettings } from "./settings";
import { commitTransaction } from "./transaction";

const DELETE_FUNCTIONS_BY_FILE_KIND = {
  backups: deleteInternalBackups,
  quarantined: ({ databaseFiles }) => databaseFiles.deleteQuarantined(),
  shared: ({ sharing }) => sharing.deleteSharedFiles(),
};

/**
 * Returns the app to a fresh install. watchReminders then cancels the scheduled reminder.
 * Resolves to the result of deletePendingFiles.
 */
export async function deleteAllData(services) {
  const { clock, database } = services;
  const pendingDeletions = Object.keys(DELETE_FUNCTIONS_BY_FILE_KIND);

  await commitTransaction(services, async (connection) => {
    await deleteAllRows(connection);
    await addPendingDeletions(connection, pendingDeletions);

    return {
      changes: { ...createEmptyUserData(clock.getToday()), importFile: null, pendingDeletions },
    };
  });

  await writeOnboardingFlag(services);
  await dismissReminders(services, () => true);
  // Rebuilds the file, so that no free page keeps deleted content.
  await runBestEffort(services, "cleanup-failed", () =>
    database.runExclusive((connection) => connection.execAsync("VACUUM"))
  );

  return deletePendingFiles(services);
}

/**
 * Deletes the files that deleteAllData has not removed yet. Every launch calls it, which finishes
 * a deletion that failed or was interrupted. Resolves to { hasPendingFiles }.
 */
export async function deletePendingFiles(services) {
  const { store } = services;

  for (const fileKind of store.getState().pendingDeletions) {
    await runBestEffort(services, "cleanup-failed", () => deleteFiles(services, fileKind));
  }

  return { hasPendingFiles: store.getState().pendingDeletions.length > 0 };
}

async function deleteFiles(services, fileKind) {
  await DELETE_FUNCTIONS_BY_FILE_KIND[fileKind](services);
  await commitTransaction(services, async (connection, { pendingDeletions }) => {
    await removePendingDeletions(connection, [fileKind]);

    return { changes: { pendingDeletions: pendingDeletions.filter((kind) => kind !== fileKind) } };
  });
}

async function deleteInternalBackups(services) {
  await services.backupStorage.internalDirectory.deleteAllFiles();

  // A retry also removes the backups of data entered since, so today's must be written again.
  if (services.store.getState().settings.lastBackupOn !== null) {
    await updateSettings(services, { lastBackupOn: null });
  }
}
