import { createEmptyUserData, deleteAllRows } from "../storage/userData";
import { runBestEffort } from "./failures";
import { writeOnboardingFlag } from "./onboarding";
import { dismissReminders } from "./reminderSchedule";
import { commitTransaction } from "./transaction";

/** Returns the app to a fresh install. watchReminders then cancels the scheduled reminder. */
export async function deleteAllData(services) {
  const { backupStorage, clock, database, databaseFiles, sharing } = services;

  await commitTransaction(services, async (connection) => {
    await deleteAllRows(connection);

    return { changes: { ...createEmptyUserData(clock.getToday()), importFile: null } };
  });

  await writeOnboardingFlag(services);
  await dismissReminders(services, () => true);

  const cleanupTasks = [
    sharing.deleteSharedFiles,
    backupStorage.internalDirectory.deleteAllFiles,
    databaseFiles.deleteQuarantined,
    // Rebuilds the file, so that no free page keeps deleted content.
    () => database.runExclusive((connection) => connection.execAsync("VACUUM")),
  ];

  for (const task of cleanupTasks) {
    await runBestEffort(services, "cleanup-failed", task);
  }
}
