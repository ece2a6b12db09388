import { createFakeBackupStorage } from "../fakes/fakeBackupStorage";

const backupStorage = createFakeBackupStorage();
backupStorage.pickedDirectory.writeFile = () => Promise.reject(new Error("permission revoked"));

/** Enough check-ins for the export suggestion, and a backup directory that rejects writes. */
export const scenario = {
  history: { dayCount: 40 },
  services: { backupStorage },
  settings: { lastExportStartedOn: null },
};
