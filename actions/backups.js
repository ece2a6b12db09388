import { shallow } from "zustand/vanilla/shallow";
import { serializeExport } from "../utils/exportFile";
import { compareStrings } from "../utils/ordering";
import { recordFailure, runBestEffort } from "./failures";
import { updateSettings } from "./settings";

const RETAINED_BACKUP_COUNT = 7;
const INSTALLATION_ID_LENGTH = 13;
const BACKUP_NAME_PATTERN = /^lovage-(\d{4}-\d{2}-\d{2})(.*)\.json$/;

/** Writes today's backup, unless every destination already has it. */
export async function writeDailyBackup(services) {
  const { settings, today } = services.store.getState();

  if (settings.lastBackupOn !== today || settings.backupFailure !== null) {
    await writeBackup(services);
  }
}

/** Like writeDailyBackup, but never rejects. */
export function tryWriteDailyBackup(services) {
  return runBestEffort(services, "backup-failed", () => writeDailyBackup(services));
}

/**
 * Rewrites today's backup when the app enters the background with changed records. Returns a
 * function that stops it.
 */
export function watchBackupRecords(services) {
  const { appLifecycle, store } = services;
  let previousRecords = selectRecords(store.getState());

  return appLifecycle.subscribe((appState) => {
    const records = selectRecords(store.getState());

    if (appState === "background" && !shallow(records, previousRecords)) {
      previousRecords = records;
      runBestEffort(services, "backup-failed", () => writeBackup(services));
    }
  });
}

/** Resolves to the backup files in internal storage, each with its date, newest first. */
export function listInternalBackups({ backupStorage, clock }) {
  return listBackups(backupStorage.internalDirectory, "", clock.getToday());
}

export async function chooseBackupDirectory(services) {
  const backupDirectoryUri = await services.backupStorage.pickDirectory();

  if (backupDirectoryUri) {
    // A stored id is not reused: a phone-to-phone transfer copies it to a second installation.
    const installationId = services.createId().slice(0, INSTALLATION_ID_LENGTH);
    await updateSettings(services, { backupDirectoryUri, installationId, lastBackupOn: null });
    await tryWriteDailyBackup(services);
  }
}

export async function removeBackupDirectory(services) {
  await updateSettings(services, { backupDirectoryUri: null });
  await tryWriteDailyBackup(services);
}

function selectRecords({ checkIns, tags, weightEntries }) {
  return { checkIns, tags, weightEntries };
}

/**
 * Writes today's backup to internal storage and to the chosen directory, unless there is no data.
 * A destination that fails is stored as backupFailure, which makes writeDailyBackup retry.
 */
async function writeBackup(services) {
  const { clock, store } = services;
  const state = store.getState();
  const { checkIns, settings, today, weightEntries } = state;

  if (checkIns.length + weightEntries.length === 0) {
    return;
  }

  const text = serializeExport(state, clock.getTimestamp());
  let backupFailure = null;

  for (const destination of listDestinations(services, settings)) {
    try {
      await writeAndPrune(destination, today, text);
    } catch (error) {
      recordFailure(services, "backup-failed", error);
      backupFailure ??= destination.kind;
    }
  }

  // All data may have been deleted in the meantime.
  if (store.getState().settings.onboardingDone) {
    await updateSettings(services, { backupFailure, lastBackupOn: today });
  }
}

// Installations can share a chosen directory, so file names there end with the installation's id.
function listDestinations({ backupStorage }, { backupDirectoryUri, installationId }) {
  const destinations = [
    { directory: backupStorage.internalDirectory, kind: "internal", suffix: "" },
  ];

  if (backupDirectoryUri) {
    destinations.push({
      directory: backupStorage.openDirectory(backupDirectoryUri),
      kind: "external",
      suffix: `-${installationId}`,
    });
  }

  return destinations;
}

// A write can fail, so old backups are pruned only after the new one is complete.
async function writeAndPrune({ directory, suffix }, date, text) {
  await directory.writeFile(`lovage-${date}${suffix}.json`, text);
  const otherBackups = (await listBackups(directory, suffix, date)).filter(
    (file) => file.date !== date
  );

  for (const { name } of otherBackups.slice(RETAINED_BACKUP_COUNT - 1)) {
    await directory.deleteFile(name);
  }
}

// A backup dated after today was written under an earlier clock setting, so it is listed last.
async function listBackups(directory, suffix, today) {
  const backups = (await directory.listFiles())
    .flatMap((file) => {
      const [, date, fileSuffix] = BACKUP_NAME_PATTERN.exec(file.name) ?? [];

      return fileSuffix === suffix ? [{ ...file, date }] : [];
    })
    .sort((first, second) => compareStrings(second.date, first.date));

  return [
    ...backups.filter(({ date }) => date <= today),
    ...backups.filter(({ date }) => date > today),
  ];
}
