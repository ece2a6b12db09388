import { isCorruptionError } from "../storage/database";
import { NewerSchemaError } from "../storage/migrations";
import { readUserData } from "../storage/userData";
import { syncAchievements } from "./achievements";
import { listInternalBackups } from "./backups";
import { deletePendingFiles } from "./dataDeletion";
import { recordFailure, runBestEffort } from "./failures";
import { readOnboardingFlag, writeOnboardingFlag } from "./onboarding";

/**
 * Loads the database into the store and sets loadStatus to "ready", "newerSchema", "corrupt" or
 * "failed". Never rejects, and can be called again after a failure.
 */
export async function launchApp(services) {
  const { diagnostics, store } = services;
  const flagValue = await readOnboardingFlag(services);

  try {
    await loadUserData(services);
  } catch (error) {
    recordFailure(services, "load-failed", error);
    store.setState({ loadStatus: classifyLoadError(error) });

    return;
  }

  if (await isDataMissing(services, flagValue)) {
    store.setState({ loadStatus: "corrupt" });

    return;
  }

  await runBestEffort(services, "achievement-sync-failed", () => syncAchievements(services));
  store.setState(({ settings }) => ({
    loadStatus: "ready",
    lockStatus: settings.appLockEnabled ? "locked" : "unlocked",
  }));

  if (flagValue !== store.getState().settings.onboardingDone) {
    await writeOnboardingFlag(services);
  }

  // A failed launch records its event before diagnosticsEnabled can be read.
  await (store.getState().settings.diagnosticsEnabled ? diagnostics.flush() : diagnostics.clear());

  // The receiver of a shared file may read it after the share sheet closes, so it is deleted here.
  await runBestEffort(services, "cleanup-failed", services.sharing.deleteSharedFiles);
  await deletePendingFiles(services);
}

/** A file truncated to zero bytes, or left by an interrupted recovery, opens as a new database. */
async function isDataMissing(services, wasOnboardingDone) {
  const { pendingDeletions, settings } = services.store.getState();

  if (!wasOnboardingDone || settings.onboardingDone || pendingDeletions.length > 0) {
    return false;
  }

  const backups = await runBestEffort(services, "recovery-failed", () =>
    listInternalBackups(services)
  );

  return backups?.length > 0;
}

function classifyLoadError(error) {
  if (error instanceof NewerSchemaError) {
    return "newerSchema";
  }

  return isCorruptionError(error) ? "corrupt" : "failed";
}

export async function loadUserData({ database, store }) {
  await database.open();
  await database.runExclusive(async (connection) => {
    store.setState(await readUserData(connection, store.getState().today));
  });
}
