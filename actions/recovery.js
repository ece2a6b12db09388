import { parseBackupFile } from "../utils/import/backupFile";
import { decodeText } from "../utils/import/decodeText";
import { authenticateOwner } from "./appLock";
import { listInternalBackups } from "./backups";
import { runBestEffort } from "./failures";
import { applyImport } from "./imports";
import { loadUserData } from "./launch";
import { writeOnboardingFlag } from "./onboarding";
import { updateSettings } from "./settings";

/** Resolves to { date, importData } of the newest valid internal backup, or null. */
export async function findRecoveryBackup(services) {
  const files = await runBestEffort(services, "recovery-failed", () =>
    listInternalBackups(services)
  );

  for (const file of files ?? []) {
    const importData = await runBestEffort(services, "recovery-failed", async () =>
      parseBackupFile(decodeText(await file.readBytes()))
    );

    if (importData) {
      return { date: file.date, importData };
    }
  }

  return null;
}

/** Moves a corrupt database aside, and starts a new one from backup, which may be null. */
export async function replaceCorruptDatabase(services, backup) {
  const isLockEnabled = backup?.importData.settings.appLockEnabled ?? false;

  if (isLockEnabled && (await authenticateOwner(services)) === "denied") {
    return;
  }

  await services.database.close();
  await services.databaseFiles.quarantine();
  await loadUserData(services);

  if (backup) {
    // The owner has just authenticated, so the lock is set here without a second prompt.
    const settings = { ...backup.importData.settings, appLockEnabled: false };
    await updateSettings(services, { appLockEnabled: isLockEnabled });
    await applyImport(services, { importData: { ...backup.importData, settings } });
  }

  await writeOnboardingFlag(services);
  services.store.setState({ loadStatus: "ready" });
}
