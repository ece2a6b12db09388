// Every fixture holds the same data, as far as its version can store it.

import { undoLastImport } from "../../actions/imports";
import { DEFAULT_SETTINGS } from "../../constants/defaultSettings";
import { EXPORT_FORMAT_VERSION } from "../../constants/exportFormat";
import { migrateDatabase, MIGRATIONS } from "../../storage/migrations";
import { readStoredData, restoreBackup } from "../../test/backups";
import {
  createCheckIn,
  createEarnedBadge,
  createTag,
  createWeightEntry,
} from "../../test/builders";
import { createMigratedConnection } from "../../test/database";
import { createFakeDevice } from "../../test/fakeDevice";
import { readFixture } from "../../test/readFixture";
import { createTestServices, launchOnDevice } from "../../test/services";
import { includeBuiltInTags } from "../../utils/tags";

const SCHEMA_VERSIONS = listVersions(MIGRATIONS.length);
const TAGS = [
  createTag({ id: "tired", name: "Worn out" }),
  createTag({ isHidden: true, name: "Deadline" }),
];

/** The settings that each schema version added, with the values in the fixtures. */
const ADDED_SETTINGS = {
  1: {
    appearance: "dark",
    diagnosticsEnabled: false,
    firstLaunchDate: "2027-01-18",
    maxStreakLength: 2,
    notificationId: "reminder-1",
    onboardingDone: true,
    reminderEnabled: true,
    reminderTime: "21:30",
    weightEnabled: true,
    weightUnit: "lb",
    yesterdayPromptDismissedOn: "2027-01-19",
  },
  2: { lastReminderResponseId: "response-1", reminderBlocked: true },
  3: { showStreaks: false, weekPromptDismissedOn: "2027-01-18" },
  4: {
    appLockEnabled: true,
    backupDirectoryUri: "content://tree/Lovage",
    backupFailure: "external",
    exportPromptDismissedOn: "2027-01-19",
    installationId: "phone-1",
    lastBackupOn: "2027-01-20",
    lastExportStartedOn: "2027-01-18",
  },
  5: {
    exportPromptShownOn: "2027-01-19",
    movePromptDismissedOn: "2027-01-20",
    weekPromptShownOn: "2027-01-18",
    yesterdayPromptShownOn: "2027-01-19",
  },
};

describe.each(SCHEMA_VERSIONS)("schema version %i", (version) => {
  test("has a fixture", async () => {
    const { connection } = await createDeviceWithSchema(version);

    expect(await connection.getFirstAsync("PRAGMA user_version")).toEqual({
      user_version: version,
    });
  });

  test("migrates to the same schema as a new database", async () => {
    const { connection } = await createDeviceWithSchema(version);

    await migrateDatabase(connection);

    expect(await readSchema(connection)).toEqual(
      await readSchema(await createMigratedConnection())
    );
  });

  test("keeps all its data, and gets defaults for later settings", async () => {
    const device = await createDeviceWithSchema(version);

    await migrateDatabase(device.connection);

    expect(await readStoredData(device)).toEqual({
      ...createExpectedRecords(version >= 3 ? TAGS : []),
      lastImport: version >= 4 ? { fileName: "weights.csv", importedOn: "2027-01-20" } : null,
      pendingDeletions: version >= 5 ? ["backups"] : [],
      settings: Object.assign(
        {},
        DEFAULT_SETTINGS,
        ...listVersions(version).map((earlierVersion) => ADDED_SETTINGS[earlierVersion])
      ),
    });
  });

  test("keeps its diagnostic events", async () => {
    const { connection } = await createDeviceWithSchema(version);

    await migrateDatabase(connection);

    expect(await connection.getAllAsync("SELECT type FROM diagnostic_events")).toEqual([
      { type: "save-failed" },
    ]);
  });
});

test.each(SCHEMA_VERSIONS.filter((version) => version >= 4))(
  "an import stored by schema version %i can be undone",
  async (version) => {
    const services = await launchOnDevice(await createDeviceWithSchema(version));

    await undoLastImport(services);

    expect((await readStoredData(services)).weightEntries).toEqual([]);
  }
);

describe.each(listVersions(EXPORT_FORMAT_VERSION))("export version %i", (version) => {
  const fileName = `export-version-${version}.json`;

  test("has a fixture", () => {
    expect(JSON.parse(readFixture(fileName)).formatVersion).toBe(version);
  });

  test("restores every record and setting on a new phone", async () => {
    const services = await createTestServices({ isFreshInstall: true });
    const text = readFixture(fileName);

    await restoreBackup(services, text);

    expect(await readStoredData(services)).toMatchObject({
      ...createExpectedRecords(TAGS),
      settings: { ...JSON.parse(text).settings, maxStreakLength: 2 },
    });
  });
});

function listVersions(latestVersion) {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

async function createDeviceWithSchema(version) {
  const device = createFakeDevice();
  await device.connection.execAsync(readFixture(`schema-version-${version}.sql`));

  return device;
}

async function readSchema(connection) {
  const rows = await connection.getAllAsync(
    "SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name"
  );

  return rows.map(({ sql }) => sql.replace(/\s+/g, " "));
}

function createExpectedRecords(tags) {
  return {
    checkIns: [
      createCheckIn({
        date: "2027-01-19",
        note: "Café, then 'just one more' ☕",
        outcome: "challenging",
        tagIds: tags.map(({ id }) => id),
        updatedAt: "2027-01-20T08:00:00.000Z",
      }),
      createCheckIn({ date: "2027-01-20" }),
    ],
    earnedBadges: [createEarnedBadge("comeback", "2027-01-20")],
    tags: includeBuiltInTags(tags),
    weightEntries: [createWeightEntry({ date: "2027-01-20", id: "entry-1", valueKg: 68.04 })],
  };
}
