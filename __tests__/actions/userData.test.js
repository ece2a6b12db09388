import { Buffer } from "node:buffer";
import { chooseBackupDirectory, writeDailyBackup } from "../../actions/backups";
import { clearCheckIn, saveNote } from "../../actions/checkIns";
import { deleteAllData } from "../../actions/dataDeletion";
import { shareBackup } from "../../actions/exports";
import { setImportFile } from "../../actions/importFiles";
import { createMemoryFile } from "../../dev/fakes/fakeBackupStorage";
import { createDiagnosticsQueue } from "../../storage/diagnosticsQueue";
import { writeLastImport } from "../../storage/lastImportTable";
import { addPendingDeletions } from "../../storage/pendingDeletionsTable";
import {
  createCheckIn,
  createEarnedBadge,
  createTag,
  createWeightEntry,
} from "../../test/builders";
import { failStatements, readRowsByTable } from "../../test/database";
import { createSeededDevice, createTestServices, launchOnDevice } from "../../test/services";

const NOTE = 'Ate at my desk, "again" ☕';
const USER_DATA = {
  checkIns: [
    createCheckIn({
      date: "2027-01-20",
      note: NOTE,
      outcome: "challenging",
      tagIds: ["tired", "deadline"],
    }),
  ],
  earnedBadges: [createEarnedBadge("streak-3", "2027-01-10")],
  settings: { maxStreakLength: 3, notificationId: "reminder-1", weightUnit: "lb" },
  tags: [createTag({ isHidden: true, name: "Deadline" })],
  weightEntries: [createWeightEntry({ date: "2027-01-20", valueKg: 68.04 })],
};

/** Every table needs an entry here and a row in the fixture. null marks one that is not exported. */
const EXPORT_KEYS_BY_TABLE = {
  check_ins: "checkIns",
  diagnostic_events: null,
  earned_badges: "earnedBadges",
  pending_deletions: null,
  last_import: null,
  settings: "settings",
  tags: "tags",
  weight_entries: "weightEntries",
};

let services;

beforeEach(async () => {
  services = await createTestServices(USER_DATA);
  await addPendingDeletions(services.connection, ["shared"]);
  await writeLastImport(
    services.connection,
    { fileName: "old.json", importedOn: "2027-01-20" },
    {}
  );
  await createDiagnosticsQueue(services.database).record({
    errorName: "Error",
    occurredAt: "2027-01-21T19:00:00.000Z",
    type: "save-failed",
  });
});

test("every table in the schema is accounted for and has a row in the fixture", async () => {
  expect(await countRowsByTable()).toEqual(createRowCounts(1));
});

describe("shareBackup", () => {
  test("names the file after the local date", async () => {
    services.clock.setTimeZone("Pacific/Auckland");

    await shareBackup(services);

    expect(services.sharing.files).toMatchObject([{ fileName: "lovage-2027-01-22.json" }]);
  });

  test("writes format version 1, without the settings of one phone", async () => {
    expect(await readExport()).toEqual({
      app: "lovage",
      checkIns: USER_DATA.checkIns,
      earnedBadges: USER_DATA.earnedBadges,
      exportedAt: "2027-01-21T20:00:00.000Z",
      formatVersion: 1,
      maxStreakLength: 3,
      settings: {
        appearance: "system",
        appLockEnabled: false,
        diagnosticsEnabled: true,
        exportPromptDismissedOn: null,
        exportPromptShownOn: null,
        firstLaunchDate: "2027-01-20",
        lastExportStartedOn: "2027-01-21",
        movePromptDismissedOn: null,
        onboardingDone: true,
        reminderEnabled: false,
        reminderTime: "20:00",
        showStreaks: true,
        weekPromptDismissedOn: null,
        weekPromptShownOn: null,
        weightEnabled: false,
        weightUnit: "lb",
        yesterdayPromptDismissedOn: null,
        yesterdayPromptShownOn: null,
      },
      tags: expect.arrayContaining([createTag({ name: "Tired" }), ...USER_DATA.tags]),
      weightEntries: USER_DATA.weightEntries,
    });
  });

  test.each(Object.entries(EXPORT_KEYS_BY_TABLE).filter(([, exportKey]) => exportKey !== null))(
    "exports the table %s as %s",
    async (_tableName, exportKey) => {
      expect(await readExport()).toHaveProperty(exportKey);
    }
  );

  test("keeps the file until the next launch", async () => {
    const device = await createSeededDevice();
    await shareBackup(await launchOnDevice(device));
    expect(device.sharing.files).toHaveLength(1);

    await launchOnDevice(device);

    expect(device.sharing.files).toEqual([]);
  });
});

describe("deleteAllData", () => {
  test("empties every table", async () => {
    await deleteAllData(services);

    expect(await countRowsByTable()).toEqual(createRowCounts(0));
  });

  test("resets the store to that of a fresh install", async () => {
    const { store } = await createTestServices({ isFreshInstall: true });

    await deleteAllData(services);

    expect(services.store.getState()).toEqual(store.getState());
  });

  test("clears the onboarding flag, cached exports and the tray", async () => {
    await shareBackup(services);
    services.reminderTray.dates = ["2027-01-19"];

    await deleteAllData(services);

    expect(await services.onboardingFlag.read()).toBe(false);
    expect(services.sharing.files).toEqual([]);
    expect(services.reminderTray.dates).toEqual([]);
  });

  test("removes the app's own backups", async () => {
    const { textsByName } = services.backupStorage.internalDirectory;
    await writeDailyBackup(services);
    expect(textsByName.size).toBe(1);

    await deleteAllData(services);

    expect(textsByName.size).toBe(0);
  });

  test("leaves the backups in a chosen directory", async () => {
    await chooseBackupDirectory(services);

    await deleteAllData(services);

    expect(services.backupStorage.pickedDirectory.textsByName.size).toBe(1);
  });

  test("removes damaged databases, even after another cleanup task fails", async () => {
    services.sharing.deleteSharedFiles.mockRejectedValue(new Error("file is busy"));

    await deleteAllData(services);

    expect(services.databaseFiles.deleteQuarantined).toHaveBeenCalledTimes(1);
  });

  test("drops the last picked file, which a link could open again", async () => {
    setImportFile(services, createMemoryFile("backup.json", "{}"));

    await deleteAllData(services);

    expect(services.store.getState().importFile).toBeNull();
  });

  test("succeeds when the database file cannot be rebuilt", async () => {
    failStatements(services.connection, /VACUUM/);

    await deleteAllData(services);

    expect(services.diagnostics.events).toMatchObject([{ type: "cleanup-failed" }]);
  });
});

test.each([
  ["deleting all data", () => deleteAllData(services)],
  ["clearing its day", () => clearCheckIn(services, { date: "2027-01-20" })],
  ["erasing it", () => saveNote(services, { date: "2027-01-20", note: "" })],
])("a note's text is gone from the database bytes after %s", async (_name, deleteNote) => {
  // Serializing resets every PRAGMA, so the bytes before the deletion come from a second database.
  expect(await containsNote(await createTestServices(USER_DATA))).toBe(true);

  await deleteNote();

  expect(await containsNote(services)).toBe(false);
});

async function containsNote({ connection }) {
  return Buffer.from(await connection.serializeAsync()).includes(NOTE);
}

async function readExport() {
  await shareBackup(services);

  return JSON.parse(services.sharing.files[0].text);
}

async function countRowsByTable() {
  const entries = Object.entries(await readRowsByTable(services.connection));

  return Object.fromEntries(entries.map(([name, rows]) => [name, rows.length]));
}

function createRowCounts(rowCount) {
  return Object.fromEntries(Object.keys(EXPORT_KEYS_BY_TABLE).map((name) => [name, rowCount]));
}
