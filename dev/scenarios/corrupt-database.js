import { openDatabaseAsync } from "expo-sqlite";
import { createFakeBackupStorage } from "../fakes/fakeBackupStorage";
import { generateBackupText } from "../sampleData/sampleBackup";

const BACKUP_DATE = "2027-01-07";

/** A database that reports corruption until it is quarantined, and one backup. */
export const scenario = { services: createCorruptDatabaseServices() };

function createCorruptDatabaseServices() {
  const backupStorage = createFakeBackupStorage();
  let isQuarantined = false;

  return {
    backupStorage,
    databaseFiles: {
      deleteQuarantined: async () => {},
      async quarantine() {
        isQuarantined = true;
      },
    },
    async openConnection() {
      if (isQuarantined) {
        return openDatabaseAsync(":memory:");
      }

      await backupStorage.internalDirectory.writeFile(
        `lovage-${BACKUP_DATE}.json`,
        generateBackupText(BACKUP_DATE)
      );
      throw new Error("Error code 11: database disk image is malformed");
    },
  };
}
