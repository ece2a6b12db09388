import { Buffer } from "node:buffer";
import { applyImport } from "../actions/imports";
import { readUserData } from "../storage/userData";
import { parseBackupFile } from "../utils/import/backupFile";
import { createEmptyConnection } from "./database";
import { createMemoryConnection } from "./memoryConnection";

/** Returns the text of a version 1 backup without records, with fields overriding its own. */
export function createBackupText(fields) {
  return JSON.stringify({
    app: "lovage",
    checkIns: [],
    earnedBadges: [],
    exportedAt: "2027-01-20T20:00:00.000Z",
    formatVersion: 1,
    settings: {},
    weightEntries: [],
    ...fields,
  });
}

/** Restores the backup with text. options are those of applyImport. */
export function restoreBackup(services, text, options) {
  return applyImport(services, {
    fileName: "backup.json",
    importData: parseBackupFile(text),
    ...options,
  });
}

export function readStoredData({ clock, connection }) {
  return readUserData(connection, clock.getToday());
}

export function listFileNames({ textsByName }) {
  return [...textsByName.keys()].sort();
}

export function addInternalBackup({ backupStorage }, date, text) {
  return backupStorage.internalDirectory.writeFile(`lovage-${date}.json`, text);
}

/** Replaces the database file of device with corruptBytes(buffer), until it is quarantined. */
export async function corruptDatabase(device, corruptBytes = (bytes) => bytes.fill(0xff, 0, 16)) {
  const bytes = corruptBytes(Buffer.from(await device.connection.serializeAsync()));

  device.connection = createMemoryConnection(global.SQL, bytes);
  device.openConnection.mockImplementation(async () => device.connection);
  device.databaseFiles.quarantine.mockImplementation(async () => {
    device.connection = createEmptyConnection();
  });
}
