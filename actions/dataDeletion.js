import { writeLastDeletion } from "../storage/lastDeletionTable";
import { createEmptyUserData, deleteAllRows } from "../storage/userData";
import { recordFailure, runBestEffort } from "./failures";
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
  const lastDeletion = {
    deletedAt: clock.getTimestamp(),
    pendingFileKinds: Object.keys(DELETE_FUNCTIONS_BY_FILE_KIND),
  };

  await commitTransaction(services, async (connection) => {
    await deleteAllRows(connection);
    await writeLastDeletion(connection, lastDeletion);

    return {
      changes: { ...createEmptyUserData(clock.getToday()), importFile: null, lastDeletion },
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
 * Deletes the files that the last deletion has not removed yet. Every launch calls it, which
 * finishes a deletion that failed or was interrupted. Resolves to { hasPendingFiles }.
 */
export async function deletePendingFiles(services) {
  const { lastDeletion } = services.store.getState();
  const fileKinds = lastDeletion?.pendingFileKinds ?? [];
  const pendingFileKinds = [];

  for (const fileKind of fileKinds) {
    try {
      await DELETE_FUNCTIONS_BY_FILE_KIND[fileKind](services);
    } catch (error) {
      recordFailure(services, "cleanup-failed", error);
      pendingFileKinds.push(fileKind);
    }
  }

  if (pendingFileKinds.length < fileKinds.length) {
    await runBestEffort(services, "cleanup-failed", () =>
      saveLastDeletion(services, { ...lastDeletion, pendingFileKinds })
    );
  }

  return { hasPendingFiles: pendingFileKinds.length > 0 };
}

async function deleteInternalBackups(services) {
  await services.backupStorage.internalDirectory.deleteAllFiles();

  // A retry also removes the backups of data entered since, so today's must be written again.
  if (services.store.getState().settings.lastBackupOn !== null) {
    await updateSettings(services, { lastBackupOn: null });
  }
}

function saveLastDeletion(services, lastDeletion) {
  return commitTransaction(services, async (connection) => {
    await writeLastDeletion(connection, lastDeletion);

    return { changes: { lastDeletion } };
  });
}
